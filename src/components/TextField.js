import {useContext} from 'react';
import {View} from 'react-native';
import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {TextInput} from 'react-native-paper';
import FieldNote from './FieldNote';
import {InSheet} from './inSheet';
import {useChoiceStyles} from './styles/choices';

// A text field in a sheet needs the sheet's own input, to rise with the keyboard.
const sheetInput = {render: props => <BottomSheetTextInput {...props} />};

// `error` is the message to show beside the field.
export default function TextField({label, error, hint, style, ...props}) {
  const styles = useChoiceStyles();
  const inSheet = useContext(InSheet);
  return (
    <View style={[styles.field, style]}>
      <TextInput
        mode="flat"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        style={styles.input}
        {...(inSheet && sheetInput)}
        {...props}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

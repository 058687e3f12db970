import {View} from 'react-native';
import {Text} from 'react-native-paper';
import PixelText from './PixelText';
import Stepping from './Stepping';
import {useChoiceStyles} from './styles/choices';
import {layout} from './styles/layout';

export default function NumberStepper(props) {
  const styles = useChoiceStyles();
  const {label, value} = props;
  return (
    <View role="group" aria-label={label} style={layout.row}>
      <Text variant="titleSmall" style={layout.grow}>
        {label}
      </Text>
      <Stepping {...props} style={styles.step}>
        <PixelText aria-live="polite" size={40} style={styles.stepValue}>
          {value}
        </PixelText>
      </Stepping>
    </View>
  );
}

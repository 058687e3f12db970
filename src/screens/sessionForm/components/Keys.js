import {View} from 'react-native';
import {Text} from 'react-native-paper';
import PixelText from '../../../components/PixelText';
import Tap from '../../../components/Tap';
import {useColors} from '../../../theme';
import {useWhenStyles} from '../styles/when';

export default function Keys({label, prefix = '', keys, value, onChange}) {
  const styles = useWhenStyles();
  const colors = useColors();
  return (
    <>
      <Text variant="titleSmall">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.keys}>
        {keys.map(key => (
          <Tap
            key={key}
            role="radio"
            label={`${label} ${key}`}
            aria-checked={key === value}
            style={[styles.key, key === value && styles.chosen]}
            onPress={() => onChange(key)}>
            <PixelText
              color={key === value ? colors.onPrimary : colors.onSurface}>
              {prefix + key}
            </PixelText>
          </Tap>
        ))}
      </View>
    </>
  );
}

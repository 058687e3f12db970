import {View} from 'react-native';
import {Text} from 'react-native-paper';
import {useColors} from '../../theme';
import PixelText from '../PixelText';
import {controlStyles} from '../styles/controls';
import {layout} from '../styles/layout';
import Tap from '../Tap';
import {useScoreStyles} from './styles/score';

// Any score below `count` in one tap, where the stepper could take twenty.
export default function ScoreKeys({label, count, value, disabled, onChange}) {
  const styles = useScoreStyles();
  const colors = useColors();
  return (
    <View role="group" aria-label={label} style={layout.stack}>
      <Text variant="titleSmall">{label}</Text>
      <View style={[styles.keys, disabled && controlStyles.disabled]}>
        {Array.from({length: count}, (_, score) => (
          <Tap
            key={score}
            label={String(score)}
            disabled={disabled}
            aria-selected={score === value}
            style={[styles.key, score === value && styles.chosenKey]}
            onPress={() => onChange(score)}>
            <PixelText
              size={32}
              color={score === value ? colors.onPrimary : colors.onSurface}>
              {score}
            </PixelText>
          </Tap>
        ))}
      </View>
    </View>
  );
}

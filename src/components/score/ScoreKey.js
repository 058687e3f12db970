import {memo} from 'react';
import {Text} from 'react-native';
import Tap from '../Tap';
import {useScoreStyles} from './styles/score';

function ScoreKey({score, chosen, disabled, onPress}) {
  const styles = useScoreStyles();
  return (
    <Tap
      disabled={disabled}
      aria-selected={chosen}
      label={String(score)}
      style={[styles.key, chosen && styles.chosenKey]}
      onPress={() => onPress(score)}>
      <Text
        maxFontSizeMultiplier={1.3}
        style={[styles.keyText, chosen && styles.chosenKeyText]}>
        {score}
      </Text>
    </Tap>
  );
}

export default memo(ScoreKey);

import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {MAX_SCORE} from '../../../rules/index.js';
import {useColors} from '../../theme';
import IconAction from '../IconAction';
import PixelText from '../PixelText';
import {useScoreStyles} from './styles/score';

// With no `value` yet, it is a dash between two dead keys.
export default function ScoreStepper({label, value, onChange}) {
  const {t} = useTranslation();
  const styles = useScoreStyles();
  const {onSide} = useColors();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconAction
        icon="minus"
        label={t('common.less', {label})}
        color={onSide}
        disabled={!(value > 0)}
        onPress={() => onChange(value - 1)}
      />
      <PixelText
        aria-live="polite"
        size={60}
        color={onSide}
        allowFontScaling={false}>
        {value ?? '–'}
      </PixelText>
      <IconAction
        icon="plus"
        label={t('common.more', {label})}
        color={onSide}
        disabled={!(value < MAX_SCORE)}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

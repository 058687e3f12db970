import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import IconAction from './IconAction';
import PixelText from './PixelText';
import {useChoiceStyles} from './styles/choices';
import {layout} from './styles/layout';

export default function NumberStepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}) {
  const {t} = useTranslation();
  const styles = useChoiceStyles();
  const move = by => onChange(Math.min(max, Math.max(min, value + by)));
  return (
    <View role="group" aria-label={label} style={layout.row}>
      <Text variant="titleSmall" style={layout.grow}>
        {label}
      </Text>
      <IconAction
        icon="minus"
        label={t('common.less', {label})}
        disabled={value <= min}
        style={styles.step}
        onPress={() => move(-step)}
      />
      <PixelText aria-live="polite" size={40} style={styles.stepValue}>
        {format(value)}
      </PixelText>
      <IconAction
        icon="plus"
        label={t('common.more', {label})}
        disabled={value >= max}
        style={styles.step}
        onPress={() => move(step)}
      />
    </View>
  );
}

import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Icon} from 'react-native-paper';
import {useColors} from '../../theme';
import PixelText from '../PixelText';
import {useKeypadStyles} from './styles/keypad';

export default function Countdown({seconds}) {
  const {t} = useTranslation();
  const styles = useKeypadStyles();
  const colors = useColors();
  return (
    <View
      accessible
      role="timer"
      aria-label={t('desk.keypad.lockedFor', {count: seconds})}
      style={styles.countdown}>
      <Icon source="lock" size={36} color={colors.brass} />
      <PixelText size={60} color={colors.brass} allowFontScaling={false}>
        {t('desk.keypad.seconds', {seconds})}
      </PixelText>
    </View>
  );
}

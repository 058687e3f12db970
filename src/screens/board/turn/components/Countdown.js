import {useTranslation} from 'react-i18next';
import PixelText from '../../../../components/PixelText';
import useNow from '../../../../components/useNow';
import {boardNow} from '../../../../sync';
import {useColors} from '../../../../theme';
import {clockText} from '../../wording';
import {useBannerStyles} from '../styles/banner';

// Stands at its full time until `from`.
export default function Countdown({from, deadline, wide}) {
  const {t} = useTranslation();
  const styles = useBannerStyles();
  const {onBrass} = useColors();
  const time = clockText(deadline - Math.max(from, useNow(250, boardNow)));
  return (
    <PixelText
      role="timer"
      aria-label={t('board.turn.startsIn', {time})}
      size={wide ? 72 : 34}
      color={onBrass}
      allowFontScaling={false}
      style={wide ? styles.wideCountdown : styles.countdown}>
      {time}
    </PixelText>
  );
}

import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import PixelText from '../../../../components/PixelText';
import {useColors} from '../../../../theme';
import useSecond from '../../useSecond';
import {clockText} from '../../wording';
import {useBannerStyles} from '../styles/banner';

// Stands at its full time until `from`.
function Countdown({from, deadline, wide}) {
  const {t} = useTranslation();
  const styles = useBannerStyles();
  const {onBrass} = useColors();
  const time = clockText(deadline - Math.max(from, useSecond()));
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

export default memo(Countdown);

import PixelText from '../../../../components/PixelText';
import useNow from '../../../../components/useNow';
import {boardNow} from '../../../../sync';
import {clockText} from '../../wording';

// Five characters are all that a court has room for.
const LONGEST_MS = (99 * 60 + 59) * 1000;

export default function GameClock({startedAt, ...text}) {
  const playedMs = useNow(1000, boardNow) - new Date(startedAt).getTime();
  return (
    <PixelText testID="clock" {...text}>
      {clockText(Math.min(playedMs, LONGEST_MS))}
    </PixelText>
  );
}

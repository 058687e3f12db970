import {memo} from 'react';
import PixelText from '../../../../components/PixelText';
import useSecond from '../../useSecond';
import {clockText} from '../../wording';

// Five characters are all that a court has room for.
const LONGEST_MS = (99 * 60 + 59) * 1000;

function GameClock({startedAt, ...text}) {
  const playedMs = useSecond() - new Date(startedAt).getTime();
  return (
    <PixelText {...text}>{clockText(Math.min(playedMs, LONGEST_MS))}</PixelText>
  );
}

export default memo(GameClock);

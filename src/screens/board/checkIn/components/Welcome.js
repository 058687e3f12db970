import {useTranslation} from 'react-i18next';
import {labelOf, waitEstimates} from '../../../../../rules/index.js';
import Strip from '../../../../components/live/Strip';
import useLasting from '../../../../components/live/useLasting';
import {boardNow, useBoard} from '../../../../sync';

const SHOWN_MS = 10000;

export default function Welcome({attendanceId}) {
  const {t} = useTranslation();
  const name = useBoard(board => labelOf(board, attendanceId));
  const place = useBoard(
    board => waitEstimates(board, boardNow()).get(attendanceId)?.place,
  );
  if (useLasting(true, SHOWN_MS)) {
    return null;
  }
  return (
    <Strip
      tone="good"
      icon="check-circle"
      title={t('desk.checkIn.welcome', {name})}
      detail={place && t('desk.checkIn.place', {place})}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {labelOf, waitEstimates} from '../../../../../rules/index.js';
import Strip from '../../../../components/live/Strip';
import {boardNow, useBoard} from '../../../../sync';

export default function Welcome({attendanceId}) {
  const {t} = useTranslation();
  const name = useBoard(board => labelOf(board, attendanceId));
  const place = useBoard(
    board => waitEstimates(board, boardNow()).get(attendanceId)?.place,
  );
  return (
    <Strip
      tone="good"
      icon="check-circle"
      title={t('desk.checkIn.welcome', {name})}
      detail={place && t('desk.checkIn.place', {place})}
    />
  );
}

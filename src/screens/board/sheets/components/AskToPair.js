import {useTranslation} from 'react-i18next';
import Row from '../../../../components/Row';
import useActing from '../../useActing';

// On a player's phone, from someone else's peg.
export default function AskToPair({board, id, onClose}) {
  const {t} = useTranslation();
  const {act, may, actor} = useActing();
  const request = {attendanceId: actor.userId, partnerId: id};
  if (actor.role !== 'player' || !may(board, 'pairUp', request)) {
    return null;
  }
  return (
    <Row
      icon="link-variant"
      title={t('board.pair.ask')}
      detail={t('board.pair.how')}
      onPress={() => act('pairUp', request) && onClose()}
    />
  );
}

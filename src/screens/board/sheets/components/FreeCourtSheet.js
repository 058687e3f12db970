import {useTranslation} from 'react-i18next';
import Row from '../../../../components/Row';
import Sheet from '../../../../components/Sheet';
import {useSend} from '../../../../sync';
import usePlayingGame from '../usePlayingGame';

const REASONS = {neverStarted: 'undo', noResult: 'cancel'};

export default function FreeCourtSheet({gameId, onClose}) {
  const {t} = useTranslation();
  const send = useSend();
  const game = usePlayingGame(gameId, onClose);
  return (
    <Sheet
      title={t('board.free.title', {number: game?.courtNumber})}
      onClose={onClose}>
      {Object.entries(REASONS).map(([reason, icon]) => (
        <Row
          key={reason}
          icon={icon}
          title={t(`board.free.${reason}`)}
          detail={t(`board.free.${reason}Effect`)}
          onPress={() => send('freeCourt', {gameId, reason})}
        />
      ))}
    </Sheet>
  );
}

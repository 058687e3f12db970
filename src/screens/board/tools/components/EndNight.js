import {useTranslation} from 'react-i18next';
import {playingGames} from '../../../../../rules/board/games.js';
import useHostSend from '../../../../boardMode/useHostSend';
import {confirm} from '../../../../components/confirm';
import Row from '../../../../components/Row';
import {useBoard} from '../../../../sync';

export default function EndNight({onDone}) {
  const {t} = useTranslation();
  const send = useHostSend();
  const playing = useBoard(board => playingGames(board).length);

  async function end() {
    const agreed = await confirm({
      title: t('desk.tools.endTitle'),
      text: playing
        ? t('desk.tools.endPlaying', {count: playing})
        : t('desk.tools.endText'),
      yes: t('desk.tools.end'),
      danger: true,
    });
    if (agreed && send('endSession', {})) {
      onDone();
    }
  }

  return (
    <Row
      danger
      icon="flag-checkered"
      title={t('desk.tools.end')}
      onPress={end}
    />
  );
}

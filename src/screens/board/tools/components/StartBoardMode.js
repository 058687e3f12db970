import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useBoardMode from '../../../../boardMode/useBoardMode';
import NewPin from '../../../../components/keypad/NewPin';
import Note from '../../../../components/Note';
import {lacksHttps} from '../../../../device/secureContext';

export default function StartBoardMode({onDone}) {
  const {t} = useTranslation();
  const {start} = useBoardMode();
  const [busy, setBusy] = useState(false);

  async function lock(pin) {
    setBusy(true);
    if (await start(pin)) {
      onDone();
    }
    setBusy(false);
  }

  return (
    <>
      <Note>{t('desk.boardMode.explained')}</Note>
      {lacksHttps && <Note error>{t('desk.boardMode.noHttps')}</Note>}
      <NewPin busy={busy} onChosen={lock} />
    </>
  );
}

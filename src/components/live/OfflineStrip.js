import {useTranslation} from 'react-i18next';
import {ageText} from '../../i18n/dates';
import {boardNow, useSyncStatus, useViewer} from '../../sync';
import useNow from '../useNow';
import {pendingText} from './pendingText';
import Strip from './Strip';

export default function OfflineStrip() {
  const {t} = useTranslation();
  const {connection, pending, lastHeardAt} = useSyncStatus();
  const {isBoard} = useViewer();
  const now = useNow(15000, boardNow);

  function detail() {
    if (connection === 'signedOut') {
      return t('desk.sync.signInAgain');
    }
    if (isBoard) {
      return t('desk.sync.keepPlaying');
    }
    return (
      lastHeardAt && t('desk.sync.boardAge', {age: ageText(now - lastHeardAt)})
    );
  }

  const state = t(`desk.sync.${connection}`);
  return (
    <Strip
      icon={connection === 'signedOut' ? 'account-alert' : 'wifi-off'}
      title={pendingText(state, pending)}
      detail={detail()}
    />
  );
}

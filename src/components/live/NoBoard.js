import {useTranslation} from 'react-i18next';
import {errorText} from '../../api/errorText';
import {useSyncStatus} from '../../sync';
import Action from '../Action';
import EmptyState from '../EmptyState';
import Spinner from '../Spinner';

// What stands in for a board that is still loading, out of reach or gone.
export default function NoBoard() {
  const {t} = useTranslation();
  const {connection, loadError, retry} = useSyncStatus();
  return loadError ? (
    <EmptyState
      icon={connection === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
      text={errorText(loadError)}>
      <Action label={t('common.retry')} onPress={retry} />
    </EmptyState>
  ) : (
    <Spinner />
  );
}

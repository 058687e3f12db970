import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {errorText} from '../../../api/errorText';
import Action from '../../../components/Action';
import EmptyState from '../../../components/EmptyState';
import Spinner from '../../../components/Spinner';
import {useSyncStatus} from '../../../sync';
import {useBoardStyles} from '../styles/board';

export default function NoBoard() {
  const {t} = useTranslation();
  const styles = useBoardStyles();
  const {connection, loadError, retry} = useSyncStatus();
  return (
    <View style={styles.noBoard}>
      {loadError || connection === 'offline' ? (
        <EmptyState
          icon={loadError ? 'alert-circle-outline' : 'wifi-off'}
          text={loadError ? errorText(loadError) : t('common.unreachable')}>
          <Action label={t('common.retry')} onPress={retry} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

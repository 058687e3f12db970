import {useTranslation} from 'react-i18next';
import {errorText, isWorthRetrying} from '../api/errorText';
import Action from './Action';
import EmptyState from './EmptyState';
import Spinner from './Spinner';
import StaleNotice from './StaleNotice';

// The loading, error and offline states of a query, around `children(data)`.
export default function Fetched({query, children}) {
  const {t} = useTranslation();
  const {data, error, isFetching, refetch} = query;
  // A refusal outranks an older answer: the thing may be gone, or no longer ours to see.
  if (error && (data === undefined || !isWorthRetrying(error))) {
    return (
      <EmptyState
        icon={isWorthRetrying(error) ? 'wifi-off' : 'alert-circle-outline'}
        text={errorText(error)}>
        <Action label={t('common.retry')} busy={isFetching} onPress={refetch} />
      </EmptyState>
    );
  }
  if (data === undefined) {
    return <Spinner />;
  }
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}

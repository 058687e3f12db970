import {useTranslation} from 'react-i18next';
import {useLockedSession} from '../../../../boardMode/lock';
import useBoardMode from '../../../../boardMode/useBoardMode';
import Strip from '../../../../components/live/Strip';
import {useSyncStatus} from '../../../../sync';

export default function ReplacedStrip() {
  const {t} = useTranslation();
  const {resultsDelivered, resultsPending} = useSyncStatus();
  const isLocked = Boolean(useLockedSession());
  const {leave} = useBoardMode();
  const results = [
    resultsDelivered > 0 && t('desk.sync.delivered', {count: resultsDelivered}),
    resultsPending > 0 && t('desk.sync.toDeliver', {count: resultsPending}),
  ].filter(Boolean);
  return (
    <Strip
      icon="eye-outline"
      title={t('desk.sync.replaced')}
      detail={results.join(' ') || t('desk.sync.nothingToDeliver')}
      action={{
        label: t(isLocked ? 'desk.tools.device.leave' : 'desk.sync.resume'),
        onPress: leave,
      }}
    />
  );
}

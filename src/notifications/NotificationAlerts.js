import {useEffect} from 'react';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../api/account';
import {useLockedSession} from '../boardMode/lock';
import {showToast} from '../components/toast';
import {pushGateway} from '../device/push';
import {navigationRef} from '../routes/navigationRef';
import {useSettings} from '../settings/store';
import fetchNotices from './fetchNotices';

const POLL_MS = 15000;

function openTarget({targetType, targetId}) {
  navigationRef.navigate(
    ...(targetType === 'club'
      ? ['Club', {clubId: targetId}]
      : ['Session', {sessionId: targetId}]),
  );
}

export default function NotificationAlerts() {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const signedIn = Boolean(useAccount());
  const wanted = useSettings(settings => settings.notifications);
  // The hall's tablet must not show, or use up, the host's own notices.
  const isSharedDevice = Boolean(useLockedSession());

  useQuery({
    queryKey: ['notices'],
    queryFn: fetchNotices,
    enabled: signedIn && wanted && !isSharedDevice,
    refetchInterval: POLL_MS,
  });

  useEffect(
    () =>
      pushGateway.onMessage(notice => {
        showToast(t(`common.${notice.type}`, {name: notice.name}), {
          label: t('common.open'),
          onPress: () => openTarget(notice),
        });
        queryClient.invalidateQueries({
          predicate: query => query.queryKey[0] !== 'notices',
        });
      }),
    [queryClient, t],
  );
  return null;
}

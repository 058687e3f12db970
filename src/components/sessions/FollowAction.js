import {useTranslation} from 'react-i18next';
import {call} from '../../api/client';
import useAction from '../../api/useAction';
import offerNotifications from '../../notifications/offerNotifications';
import Action from '../Action';

export default function FollowAction({session: {id, following}, ...props}) {
  const {t} = useTranslation();
  const follow = useAction(
    wanted => call(wanted ? 'post' : 'delete', `/sessions/${id}/follow`),
    {onSuccess: (_, wanted) => wanted && offerNotifications()},
  );
  return (
    <Action
      kind={following ? 'plain' : 'main'}
      icon={following ? 'bell-off-outline' : 'bell-outline'}
      label={t(following ? 'common.unfollow' : 'common.follow')}
      busy={follow.isPending}
      onPress={() => follow.mutate(!following)}
      {...props}
    />
  );
}

import {call} from '../api/client';
import useAction from '../api/useAction';
import offerNotifications from './offerNotifications';

// A useAction that joins or follows at `url` with `mutate(true)`, and leaves with
// `mutate(false)`.
export default function useEnrolment(url, {onError} = {}) {
  return useAction(wanted => call(wanted ? 'post' : 'delete', url), {
    onSuccess: (_answer, wanted) => wanted && offerNotifications(),
    onError,
  });
}

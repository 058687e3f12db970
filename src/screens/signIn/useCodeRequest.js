import {call} from '../../api/client';
import useAction from '../../api/useAction';

export default function useCodeRequest(onSent) {
  return useAction(email => call('post', '/auth/otp/request', {email}), {
    onSuccess: (_answer, email) => onSent(email),
  });
}

import {useRoute} from '@react-navigation/native';
import {useLockedSession} from './lock';

// In board mode a link to another session still shows the locked one.
export default function useSessionId() {
  const asked = useRoute().params?.sessionId;
  return useLockedSession() ?? asked;
}

import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {call} from './client';

// A cached GET that refreshes when its screen comes back into view. With
// `keep`, its last answer also outlives a restart.
export default function useFetch(url, {params, keep = false, ...options} = {}) {
  return useQuery({
    queryKey: [url, params],
    queryFn: ({signal}) => call('get', url, undefined, {params, signal}),
    subscribed: useIsFocused(),
    meta: {keep},
    ...options,
  });
}

import useFetch from '../api/useFetch';
import {nearbyQuery} from './nearbyQuery';

// useFetch, with the user's place added to the request.
export default function useNearby(url, {params, ...options} = {}) {
  return useFetch(url, {...nearbyQuery(url, params), ...options});
}

import {lacksHttps} from './secureContext';

export async function locationAccess(ask) {
  if (lacksHttps) {
    return 'unavailable';
  }
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  if (state !== 'prompt') {
    return state;
  }
  return ask ? 'granted' : 'unasked';
}

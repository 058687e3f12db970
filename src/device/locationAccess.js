import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {remembered} from './remembered';

const asked = remembered('locationAsked');

async function androidAccess(ask) {
  const {ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine} =
    PermissionsAndroid.PERMISSIONS;
  // Left to itself the library prompts again after an approximate-only grant.
  Geolocation.setRNConfiguration({skipPermissionRequests: true});
  if (ask && !(await PermissionsAndroid.check(coarse))) {
    asked.set('yes');
    await PermissionsAndroid.requestMultiple([coarse, fine]);
  }
  if (await PermissionsAndroid.check(coarse)) {
    return 'granted';
  }
  return asked.get() ? 'denied' : 'unasked';
}

// The library cannot read iOS's answer. It prompts as part of a request for a
// position, and fails that request after a refusal.
function iosAccess(ask) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !ask,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  if (asked.get()) {
    return 'granted';
  }
  if (!ask) {
    return 'unasked';
  }
  asked.set('yes');
  return 'prompting';
}

// 'granted' or 'prompting' when a position may be requested, else the cause.
export const locationAccess = async ask =>
  Platform.OS === 'android' ? androidAccess(ask) : iosAccess(ask);

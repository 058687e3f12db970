import {Platform} from 'react-native';
import config from '../../app.json';

// An Android emulator reaches the developer's machine at this address.
const debugUrl =
  Platform.OS === 'android'
    ? config.debugServerUrl.replace('//localhost', '//10.0.2.2')
    : config.debugServerUrl;

// Release builds stop in scripts/checkRelease.js unless the address is HTTPS.
export const serverUrl = __DEV__ ? debugUrl : config.serverUrl;

export const linkPrefixes = ['pegboard://'];

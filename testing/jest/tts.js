/* eslint-env jest */
import {DeviceEventEmitter} from 'react-native';

// Each sentence ends at once, unless a test replaces `speak`.
export default {
  getInitStatus: jest.fn(async () => 'success'),
  setDefaultLanguage: jest.fn(async () => 'success'),
  setIgnoreSilentSwitch: jest.fn(async () => 'success'),
  addListener: jest.fn((...args) => DeviceEventEmitter.addListener(...args)),
  speak: jest.fn(async () => DeviceEventEmitter.emit('tts-finish')),
};

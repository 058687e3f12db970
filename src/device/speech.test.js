import {DeviceEventEmitter, Platform} from 'react-native';
import Tts from 'react-native-tts';
import {hasVoice, speak} from './speech';

const spoken = () => Tts.speak.mock.calls.map(([text]) => text);
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Tts.speak.mockResolvedValue('utterance');
});

afterEach(async () => {
  await jest.runAllTimersAsync();
  DeviceEventEmitter.emit('tts-cancel');
  await pass();
  Platform.OS = 'ios';
});

test('a sentence waits for the one before it to end', async () => {
  const ended = jest.fn();
  speak('Court 1', 'en').then(ended);
  speak('Campo 2', 'pt');
  await pass();
  expect(spoken()).toEqual(['Court 1']);
  expect(ended).not.toHaveBeenCalled();

  DeviceEventEmitter.emit('tts-finish');
  await pass();
  expect(ended).toHaveBeenCalled();
  expect(spoken()).toEqual(['Court 1', 'Campo 2']);
  expect(Tts.setDefaultLanguage.mock.calls).toEqual([['en-GB'], ['pt-PT']]);
  expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(1);
});

test('an engine that never reports an end does not silence the board', async () => {
  speak('Court 1');
  speak('Court 2');
  await pass(7000);
  expect(spoken()).toEqual(['Court 1', 'Court 2']);
});

test('a missing language is spoken in the default voice', async () => {
  Tts.setDefaultLanguage.mockRejectedValueOnce(new Error('lang_missing_data'));
  speak('Campo 1', 'pt');
  await pass();
  expect(spoken()).toEqual(['Campo 1']);
});

test('a phone with no engine says so, and speaking does not fail', async () => {
  const noEngine = new Error('no_engine');
  Tts.getInitStatus
    .mockRejectedValueOnce(noEngine)
    .mockRejectedValueOnce(noEngine);
  expect(await hasVoice()).toBe(false);
  await speak('Court 1');
  expect(spoken()).toEqual([]);
});

test.each([
  ['ios', 0],
  ['android', 1],
])('%s has %i listeners for an error', async (system, count) => {
  Platform.OS = system;
  speak('Court 1');
  await pass();
  expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(count);
});

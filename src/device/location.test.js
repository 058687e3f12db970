import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {currentPosition} from './location';
import {storage} from './storage';

const HALL = {lat: 51.5, lon: -0.1, accuracy: 20};
const found = done =>
  done({coords: {latitude: 51.5, longitude: -0.1, accuracy: 20}});
const fails = code => (_done, failed) => failed({code});
const outcome = ask => currentPosition({ask}).catch(error => error.code);
const requests = () =>
  Geolocation.getCurrentPosition.mock.calls.map(call => call[2]);

function androidUser(agrees) {
  let granted = false;
  Platform.OS = 'android';
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async () => granted);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async () => {
      granted = agrees;
    });
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  storage.remove('locationAsked');
  Geolocation.getCurrentPosition.mockImplementation(found);
});

test('Android prompts once, and only when told to ask', async () => {
  const prompt = androidUser(true);
  expect(await outcome(false)).toBe('unasked');
  expect(prompt).not.toHaveBeenCalled();
  expect(await outcome(true)).toEqual(HALL);
  expect(await outcome(true)).toEqual(HALL);
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('Android reads no position after a refusal, which would crash it', async () => {
  androidUser(false);
  expect(await outcome(true)).toBe('denied');
  expect(await outcome(false)).toBe('denied');
  expect(requests()).toEqual([]);
});

test('with no precise fix a rough one is taken, each within limits', async () => {
  androidUser(true);
  Geolocation.getCurrentPosition.mockImplementationOnce(fails(2));
  expect(await outcome(true)).toEqual(HALL);
  expect(requests()).toEqual([
    {enableHighAccuracy: true, timeout: 8000, maximumAge: 60000},
    {enableHighAccuracy: false, timeout: 8000, maximumAge: 60000},
  ]);
});

test('iOS reads no position before it is told to ask', async () => {
  expect(await outcome(false)).toBe('unasked');
  expect(requests()).toEqual([]);
  expect(await outcome(true)).toEqual(HALL);
  expect(await outcome(false)).toEqual(HALL);
  expect(requests().map(({timeout}) => timeout)).toEqual([60000, 8000]);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
])('the platform’s error %i is "%s"', async (code, cause) => {
  Geolocation.getCurrentPosition.mockImplementation(fails(code));
  expect(await outcome(true)).toBe(cause);
});

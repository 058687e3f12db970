import {PermissionsAndroid, Platform} from 'react-native';
import {pushGateway} from './push';
import {storage} from './storage';

function onAndroid(version) {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return jest
    .spyOn(PermissionsAndroid, 'request')
    .mockClear()
    .mockResolvedValue('denied');
}

beforeEach(() => storage.remove('pushPermission'));

test('a refusal is stored, and the question never comes again', async () => {
  const prompt = onAndroid(33);
  expect(pushGateway.permission()).toBe('unasked');
  expect(await pushGateway.requestPermission()).toBe('denied');
  expect(await pushGateway.requestPermission()).toBe('denied');
  expect(prompt.mock.calls).toEqual([
    ['android.permission.POST_NOTIFICATIONS'],
  ]);
  expect(storage.getString('pushPermission')).toBe('denied');
});

test('Android before API 33 has no permission to ask for', async () => {
  const prompt = onAndroid(32);
  expect(await pushGateway.requestPermission()).toBe('granted');
  expect(prompt).not.toHaveBeenCalled();
});

test('a listener gets messages until it stops', () => {
  const listener = jest.fn();
  const stop = pushGateway.onMessage(listener);
  pushGateway.deliver({id: 1});
  stop();
  pushGateway.deliver({id: 2});
  expect(listener.mock.calls).toEqual([[{id: 1}]]);
});

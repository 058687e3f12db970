import {deviceId, newId} from './ids';
import {storage} from './storage';

test('ids are 16 letters and digits, and differ', () => {
  const ids = Array.from({length: 1000}, newId);
  expect(ids.filter(id => !/^[A-Za-z0-9]{16}$/.test(id))).toEqual([]);
  expect(new Set(ids).size).toBe(1000);
});

test('the device keeps its id in storage', () => {
  const id = deviceId();
  expect([deviceId(), storage.getString('deviceId')]).toEqual([id, id]);
});

test('with storage full, the id still lasts for the run', () => {
  storage.remove('deviceId');
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('full');
  });
  const id = deviceId();
  expect(id).toHaveLength(16);
  expect(deviceId()).toBe(id);
});

import {launchImageLibrary} from 'react-native-image-picker';
import {pickPhoto} from './photos';

test('a closed picker gives null', async () => {
  expect(await pickPhoto()).toBeNull();
});

test('a photo comes as its bytes, under a real media type', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{uri: 'file:///photo.jpg', type: 'image/jpg'}],
  });
  const arrayBuffer = async () => Uint8Array.of(255, 216).buffer;
  jest.spyOn(global, 'fetch').mockResolvedValue({arrayBuffer});
  const {body, type} = await pickPhoto();
  expect(fetch).toHaveBeenCalledWith('file:///photo.jpg');
  expect([[...new Uint8Array(body)], type]).toEqual([[255, 216], 'image/jpeg']);
});

test('a failure is thrown with its code', async () => {
  launchImageLibrary.mockResolvedValueOnce({errorCode: 'permission'});
  await expect(pickPhoto()).rejects.toMatchObject({code: 'permission'});
});

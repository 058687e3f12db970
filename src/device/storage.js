import {createMMKV} from 'react-native-mmkv';

// MMKV's default after a torn write is to discard the file, outbox included.
const file = createMMKV({id: 'pegboard', recoveryStrategy: 'recover-on-error'});

// Strings by key, written before `set` returns. A failed `set` throws.
export const storage = {
  getString: key => file.getString(key),
  set: (key, value) => file.set(key, value),
  remove: key => file.remove(key),
  getAllKeys: () => file.getAllKeys(),
};

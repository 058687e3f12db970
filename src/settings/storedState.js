import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import i18next from 'i18next';
import {showToast} from '../components/toast';
import {storage} from '../device/storage';

const deviceStorage = createJSONStorage(() => ({
  getItem: key => storage.getString(key) ?? null,
  removeItem: key => storage.remove(key),
  setItem(key, text) {
    try {
      storage.set(key, text);
    } catch {
      showToast(i18next.t('common.notStored'));
    }
  },
}));

// A zustand store that outlives a restart. Raise `version` only with a `migrate`.
export function storedState(name, initial) {
  return create(
    persist(() => initial, {name, version: 1, storage: deviceStorage}),
  );
}

import {storage} from './storage';

// A small stored value that still lasts for this run when storage is full.
export function remembered(key) {
  let unsaved;
  return {
    get: () => unsaved ?? storage.getString(key),
    set(value) {
      try {
        storage.set(key, value);
        unsaved = undefined;
      } catch {
        unsaved = value;
      }
    },
  };
}

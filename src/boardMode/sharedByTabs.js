import {onStorageChange} from '../device/storageChanges';

// Keeps a storedState in step with other browser tabs, so that one which was
// already open is no way round a lock.
export default function sharedByTabs(store) {
  const {name} = store.persist.getOptions();
  onStorageChange(key => key.endsWith(`:${name}`) && store.persist.rehydrate());
  return store;
}

import {createAlarm} from './alarm.js';
import {outboxPrefix} from './outboxStore.js';
import {keysUnder, readStored, writeStored} from './stored.js';

const SAVE_DELAY_MS = 300;
const BOARDS_KEPT = 8;
// So many delivered ops may be what fills the storage, and the server has them.
const WORTH_ERASING = 50;

// The last confirmed board: {board, viewer, heardAt, takeover}. Saving it is
// what lets delivered ops be erased, so a restart at any moment finds each op
// either in this board or in the outbox.
export function createSavedBoard(options, {outbox, current, onFailure}) {
  const {storage, clock, userId, sessionId} = options;
  const key = `board:${userId}:${sessionId}`;
  const alarm = createAlarm(clock, saveNow);
  let hasFailed = false;

  function saveNow() {
    alarm.clear();
    clock.save();
    const value = current();
    const save = () => !value.board || writeStored(storage, key, value);
    let failed = !save();
    if (!failed || outbox.deliveredCount() >= WORTH_ERASING) {
      outbox.eraseDelivered();
      failed &&= !save();
    }
    if (failed && !hasFailed) {
      onFailure();
    }
    hasFailed = failed;
  }

  return {
    read: () => readStored(storage, key),
    saveNow,
    saveSoon: () => alarm.setIfIdle(SAVE_DELAY_MS),
    flush: () => (alarm.isSet() || hasFailed) && saveNow(),
    remove: () => storage.remove(key),
  };
}

// Keeps the boards heard from last, and every board that has an outbox.
export function pruneSavedBoards(storage) {
  keysUnder(storage, 'board:')
    .map(key => ({key, heardAt: readStored(storage, key)?.heardAt ?? 0}))
    .sort((a, b) => b.heardAt - a.heardAt)
    .slice(BOARDS_KEPT)
    .filter(({key}) => {
      const owners = key.split(':').slice(1);
      return keysUnder(storage, outboxPrefix(...owners)).length === 0;
    })
    .forEach(({key}) => storage.remove(key));
}

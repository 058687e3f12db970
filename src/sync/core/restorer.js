import {createAlarm} from './alarm.js';

const GATHER_MS = 20;

// Reads the board back from storage: at a cold start, and when another browser
// tab has written to it.
export function createRestorer({clock, userId, sessionId}, parts) {
  const {outbox, replica, memo} = parts;
  const alarm = createAlarm(clock, () => {
    outbox.load();
    restore();
    parts.sender.pump();
  });

  function restore() {
    const saved = parts.link.isJoined ? undefined : parts.saved.read();
    if (saved && !(saved.board.rev < replica.confirmed?.rev)) {
      replica.confirmed = saved.board;
      replica.viewer = saved.viewer;
      memo.heardAt = saved.heardAt;
      memo.takeover = saved.takeover;
    }
    replica.replay();
    parts.changed();
  }

  return {
    restore,
    noticeKey(key) {
      if (key.includes(`:${userId}:${sessionId}`)) {
        alarm.setIfIdle(GATHER_MS);
      }
    },
    stop: alarm.clear,
  };
}

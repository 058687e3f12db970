import {viewBoard, viewKindFor} from '../../../rules/index.js';
import {patchBetween} from '../../../rules/sync/boardPatch.js';
import {roleIn} from '../../sessions/roleIn.js';
import {roleOf, stateFor} from './viewers.js';

// A watcher is a caller who follows a room:
//   onState(state, kind)  it must show this board, then that kind's patches
//   onGone()              the session was deleted

// An op this old was made offline, so nobody is alerted about it.
const OLD_NEWS_MS = 20_000;

export function showState(room, watcher, extras) {
  const state = stateFor(room, watcher);
  watcher.role = state.viewer.role;
  watcher.accountRoleShown = watcher.accountRole;
  watcher.kind = state.view;
  watcher.onState(Object.assign(state, extras), watcher.kind);
}

function showChangedViews(room) {
  for (const watcher of room.watchers) {
    if (
      watcher.role !== roleOf(room.board, watcher) ||
      watcher.accountRole !== watcher.accountRoleShown ||
      watcher.kind !== viewKindFor(room.board, watcher)
    ) {
      showState(room, watcher);
    }
  }
}

export async function refreshRights(room) {
  const {context, session} = room;
  for (const watcher of room.watchers) {
    watcher.accountRole = await roleIn(context.db, session, watcher.userId);
  }
  showChangedViews(room);
}

// One patch for each kind of viewer who is there.
export function publishChange(room, before, {opId, at}) {
  const {board, context, events} = room;
  const now = context.clock.now();
  const kinds = new Set();
  room.watchers.forEach(watcher => kinds.add(watcher.kind));
  for (const kind of kinds) {
    const patch = patchBetween(
      viewBoard(before, kind),
      viewBoard(board, kind),
      opId,
    );
    const old = at < now - OLD_NEWS_MS || undefined;
    events.emit('patch', room.sessionId, {...patch, kind, now, old});
  }
  showChangedViews(room);
}

import {dueOp, nextDeadline} from '../../../rules/index.js';
import {createAlarm} from './alarm.js';

const REST_MS = 10_000;

// On the board device: the 3-minute fill and skill mode's starts. Deadlines
// are times on the board, so they hold through sleep and restarts.
export function createBoardTimers({clock, newId}, {replica, send}) {
  const alarm = createAlarm(clock, run);
  let restUntil = 0;

  // After a failure the same fill is due again at once, which must not spin.
  function rest() {
    restUntil = clock.now() + REST_MS;
  }

  function update() {
    const {view, viewer} = replica;
    const deadline =
      view && viewer.role === 'board' ? nextDeadline(view, 'board') : null;
    if (deadline === null) {
      alarm.clear();
    } else {
      const now = clock.now();
      alarm.set(
        Math.max(0, deadline - now, Math.min(REST_MS, restUntil - now)),
      );
    }
  }

  function run() {
    const {view} = replica;
    const due = dueOp(view, clock.now(), 'board');
    if (due) {
      const gameId = due.type === 'startGame' && {gameId: newId()};
      send(due.type, {...due.payload, ...gameId});
      if (replica.view === view) {
        rest();
      }
    }
    update();
  }

  return {update, rest, stop: alarm.clear};
}

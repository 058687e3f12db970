import {createAlarm} from './alarm.js';

const IN_FLIGHT = 64;
const ACK_TIMEOUT_MS = 5000;
const RETRY_MS = 2000;

// Sends the outbox in order, several ops at a time. Each names the one before
// it, so the server lets none overtake an op that was lost or has to be retried.
export function createSender({clock}, {outbox, link, onVerdict, onStalled}) {
  const alarm = createAlarm(clock, () => {
    restart();
    onStalled();
  });
  let inFlight = new Set();
  let isHeld = false;

  function answered(round, opId, verdict) {
    round.delete(opId);
    if (!verdict.retry) {
      onVerdict(opId, verdict);
      if (!isHeld) {
        alarm.clear();
        pump();
      }
    } else if (round === inFlight && !isHeld) {
      isHeld = true;
      alarm.set(Math.max(RETRY_MS, (verdict.params?.seconds ?? 0) * 1000));
    }
  }

  function pump() {
    if (isHeld || !link.isJoined || outbox.pending.length === 0) {
      return;
    }
    const round = inFlight;
    let after;
    for (const {op} of outbox.pending.slice(0, IN_FLIGHT)) {
      if (!round.has(op.opId)) {
        round.add(op.opId);
        link.emitOp({...op, after}, verdict =>
          answered(round, op.opId, verdict),
        );
      }
      after = op.opId;
    }
    alarm.setIfIdle(ACK_TIMEOUT_MS);
  }

  function restart() {
    alarm.clear();
    inFlight = new Set();
    isHeld = false;
    pump();
  }

  return {pump, restart, stop: alarm.clear};
}

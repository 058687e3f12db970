import {withPatch} from '../../../rules/sync/boardPatch.js';
import {refusalOf} from '../../../rules/sync/protocol.js';
import {isResult, takeoverAfter} from './takeover.js';

const LONGEST_DELAY_MS = 30_000;

// Keeps the confirmed board and the outbox in step with what the server says.
// `parts` is the client's {outbox, replica, link, sender, saved, memo, …}.
export function createFollower({clock, fetchBoard}, parts) {
  const {outbox, replica, memo} = parts;

  function heard() {
    memo.heardAt = clock.now();
    parts.saved.saveSoon();
  }

  function settle(opId, verdict) {
    const refusal = verdict.ok ? undefined : refusalOf(verdict);
    const op = outbox.settle(opId, refusal);
    if (op && refusal) {
      parts.onRejected(op, refusal);
    } else if (op && memo.takeover && isResult(op)) {
      memo.takeover = {delivered: memo.takeover.delivered + 1};
    }
    return op;
  }

  function adopt({viewer, serverTime: _, verdicts = [], ...board}) {
    const hasNewRole = viewer.role !== replica.viewer?.role;
    memo.takeover = memo.isHandingBack
      ? null
      : takeoverAfter(memo.takeover, replica.viewer, viewer);
    memo.loadError = null;
    replica.viewer = viewer;
    replica.confirmed = board;
    verdicts.forEach(verdict => settle(verdict.opId, verdict));
    outbox.fitBetween(memo.heardAt, clock.now());
    replica.replay();
    heard();
    if (hasNewRole) {
      parts.saved.saveNow();
    }
  }

  // One at a time. A board that is ahead of the socket may hold ops whose
  // verdicts are still on their way, so it is taken only when none is pending.
  let isReloading = false;
  async function reload() {
    if (isReloading) {
      return;
    }
    isReloading = true;
    const state = await fetchBoard().catch(() => null);
    isReloading = false;
    const ahead = state?.rev - replica.confirmed?.rev;
    const isUsable = ahead === 0 || (ahead > 0 && outbox.pending.length === 0);
    if (
      isUsable &&
      parts.link.isJoined &&
      state.viewer.role === replica.viewer.role
    ) {
      adopt(state);
      parts.changed();
    }
  }

  return {
    // After a restore from backup, a new connection's first board may be older.
    onState(state, isFirst) {
      if (isFirst) {
        parts.status.beginBacklog();
      }
      if (isFirst || !(state.rev < replica.confirmed?.rev)) {
        adopt(state);
      }
      parts.sender.restart();
      parts.changed();
    },

    onPatch(patch) {
      const {kind, rev, opId, now, old} = patch;
      const {confirmed} = replica;
      if (rev <= confirmed.rev) {
        return;
      }
      if (rev > confirmed.rev + 1 || kind !== confirmed.view) {
        parts.link.refetch();
        return;
      }
      clock.correct(now, LONGEST_DELAY_MS);
      replica.confirmed = withPatch(confirmed, patch);
      const wasNext = outbox.pending[0]?.op.opId === opId;
      const isOwn = settle(opId, {ok: true});
      // The view holds that op already, so a backlog is replayed once, at its end.
      if (!wasNext || outbox.pending.length === 0) {
        replica.replay();
      }
      heard();
      parts.changed({isFresh: !old && !isOwn});
    },

    onVerdict(opId, verdict) {
      if (verdict.ok && verdict.rev > replica.confirmed.rev) {
        parts.link.refetch();
      } else if (settle(opId, verdict)) {
        replica.replay();
        heard();
        parts.changed();
        if (!verdict.ok) {
          reload();
        }
      }
    },

    onCheck({rev, role}) {
      if (rev > replica.confirmed?.rev || role !== replica.viewer?.role) {
        parts.link.refetch();
      } else {
        memo.heardAt = clock.now();
      }
      parts.changed();
    },

    // The session is gone, so nothing in the outbox can ever be taken.
    onRefused(refusal) {
      [...outbox.pending].forEach(({op}) =>
        settle(op.opId, {...refusal, reason: refusal.message}),
      );
      memo.loadError = refusal;
      replica.confirmed = null;
      replica.replay();
      parts.saved.remove();
      parts.saved.saveNow();
      parts.changed();
    },
  };
}

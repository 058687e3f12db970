export const MAX_OP_BYTES = 4096;
export const MAX_MESSAGE_BYTES = 1_000_000;
export const MAX_SOCKETS_PER_ACCOUNT = 500;
export const RATE_WINDOW_MS = 60_000;

// For one account on one board.
export const OPS_PER_MINUTE = {organiser: 20_000, player: 300};

// For one socket.
export const JOINS_PER_MINUTE = 300;

// Returns `waitFor(limit)`, which counts one use and answers with the seconds
// to wait, or 0 while the window holds no more than `limit` uses.
export function createRateCounter(clock) {
  let windowEnd = 0;
  let used = 0;
  return limit => {
    const now = clock.now();
    if (now >= windowEnd) {
      windowEnd = now + RATE_WINDOW_MS;
      used = 0;
    }
    return ++used > limit ? Math.ceil((windowEnd - now) / 1000) : 0;
  };
}

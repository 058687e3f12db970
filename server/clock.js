export const systemClock = {now: Date.now, setTimeout, clearTimeout};

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// The time as it is stored, `offsetMs` from now.
export const isoNow = (clock, offsetMs = 0) =>
  new Date(clock.now() + offsetMs).toISOString();

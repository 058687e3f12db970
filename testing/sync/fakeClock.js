import {setImmediate as settled} from 'node:timers/promises';

// {now, setTimeout, clearTimeout} whose time passes only in `advance`.
export function createFakeClock(start) {
  let now = start;
  // Latest first, so the next timer is popped from the end.
  const timers = [];

  return {
    now: () => now,

    setTimeout(callback, ms) {
      const timer = {at: now + Math.max(0, Math.ceil(ms)), callback};
      let place = timers.length;
      while (place > 0 && timers[place - 1].at <= timer.at) {
        place--;
      }
      timers.splice(place, 0, timer);
      return timer;
    },

    clearTimeout(timer) {
      const place = timers.lastIndexOf(timer);
      if (place >= 0) {
        timers.splice(place, 1);
      }
    },

    // Runs each timer that falls due, and all the promises that it sets off.
    async advance(ms) {
      const end = now + ms;
      await settled();
      while (timers.at(-1)?.at <= end) {
        now = timers.at(-1).at;
        while (timers.at(-1)?.at === now) {
          timers.pop().callback();
        }
        await settled();
      }
      now = end;
    },
  };
}

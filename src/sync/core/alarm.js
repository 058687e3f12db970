// One timer that replaces its own earlier setting.
export function createAlarm(clock, ring) {
  let timer = null;

  function clear() {
    if (timer !== null) {
      clock.clearTimeout(timer);
      timer = null;
    }
  }

  function set(ms) {
    clear();
    timer = clock.setTimeout(() => {
      timer = null;
      ring();
    }, ms);
  }

  return {
    set,
    clear,
    isSet: () => timer !== null,
    setIfIdle(ms) {
      if (timer === null) {
        set(ms);
      }
    },
  };
}

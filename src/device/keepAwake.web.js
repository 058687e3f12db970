import {useEffect} from 'react';

// A browser drops the lock whenever the page is hidden, so it is taken again.
function holdScreenOn() {
  let lock;
  const take = () => {
    if (!document.hidden) {
      lock = navigator.wakeLock?.request('screen').catch(() => null);
    }
  };
  take();
  document.addEventListener('visibilitychange', take);
  return () => {
    document.removeEventListener('visibilitychange', take);
    lock?.then(held => held?.release());
  };
}

export function useKeepAwake(active) {
  useEffect(() => (active ? holdScreenOn() : undefined), [active]);
}

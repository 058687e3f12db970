import {useEffect} from 'react';

// While `active`, the browser asks before the page is reloaded or closed.
export function usePageGuard(active) {
  useEffect(() => {
    if (active) {
      const ask = event => event.preventDefault();
      window.addEventListener('beforeunload', ask);
      return () => window.removeEventListener('beforeunload', ask);
    }
  }, [active]);
}

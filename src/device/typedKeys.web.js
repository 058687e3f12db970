import {useEffect} from 'react';

// Calls `onKey('7')` or `onKey('Backspace')` for keys typed outside any field.
export function useTypedKeys(onKey) {
  useEffect(() => {
    function listen(event) {
      if (!event.target.matches('input, textarea') && !event.repeat) {
        onKey(event.key);
      }
    }
    document.addEventListener('keydown', listen);
    return () => document.removeEventListener('keydown', listen);
  }, [onKey]);
}

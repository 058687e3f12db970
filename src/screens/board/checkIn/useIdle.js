import {useCallback, useEffect, useRef} from 'react';

// Calls `onIdle` once the returned function has not been called for `ms`.
export default function useIdle(ms, onIdle) {
  const timer = useRef();
  const latest = useRef(onIdle);
  useEffect(() => {
    latest.current = onIdle;
  });
  const stir = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => latest.current(), ms);
  }, [ms]);
  useEffect(() => {
    stir();
    return () => clearTimeout(timer.current);
  }, [stir]);
  return stir;
}

import {useSyncExternalStore} from 'react';
import {boardNow} from '../../sync';

const listeners = new Set();
let timer;

const thisSecond = () => Math.floor(boardNow() / 1000) * 1000;

function tick() {
  timer = setTimeout(tick, 1000 - (boardNow() % 1000));
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  if (listeners.size === 0) {
    tick();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timer);
    }
  };
}

// The board's time in ms, to the second. One timer serves every clock, so that
// twenty courts tick together and cost one frame.
export default function useSecond() {
  return useSyncExternalStore(subscribe, thisSecond);
}

import {storage} from '../device/storage';
import {createBoardClock} from './core/boardClock';

export const clock = createBoardClock(
  {
    now: () => Date.now(),
    setTimeout: (callback, ms) => setTimeout(callback, ms),
    clearTimeout: timer => clearTimeout(timer),
  },
  storage,
);

export const boardNow = clock.now;

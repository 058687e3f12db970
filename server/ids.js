import {randomBytes} from 'node:crypto';

// Short, because every patch to every phone repeats the players' ids.
export const newId = () => randomBytes(8).toString('hex');

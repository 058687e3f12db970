import {Refusal} from '../refusals/index.js';

// From least to most: each role may send what those before it may.
const RANKS = {player: 0, board: 1, deputy: 2, host: 2, server: 3};

export const outranks = (role, least) => RANKS[role] >= RANKS[least];

export const isOrganiser = actor => outranks(actor.role, 'deputy');

export const isPlayer = actor => actor.role === 'player';

export function checkOwnAction(actor, attendanceId) {
  if (isPlayer(actor) && actor.userId !== attendanceId) {
    throw new Refusal('only_yourself');
  }
}

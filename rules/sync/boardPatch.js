import {diff} from './diff.js';
import {patch} from './patch.js';
import {expand, shorten} from './shorthand.js';

// The {rev, opId, changes} of a `board:patch` between two views of a board.
export function patchBetween(before, after, opId) {
  const {rev, ...changes} = diff(before, after);
  return {rev, opId, changes: shorten(changes, opId)};
}

export const withPatch = (view, {rev, opId, changes}) =>
  patch(view, {...expand(changes, opId), rev});

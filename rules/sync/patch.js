import {diff} from './diff.js';

// Applies a change made by `diff`. Untouched parts keep their identity.
export function patch(before, change) {
  if (change === undefined) {
    return before;
  }
  if (typeof change !== 'object' || change === null) {
    return change;
  }
  if (Array.isArray(change)) {
    return change[0];
  }
  const isArray = Array.isArray(before);
  const after = isArray ? before.slice() : {...before};
  if (isArray) {
    change.splice?.forEach(splice => after.splice(...splice));
  }
  for (const key in change) {
    if (!isArray || key !== 'splice') {
      after[key] = patch(after[key], change[key]);
      if (after[key] === undefined) {
        delete after[key];
      }
    }
  }
  return after;
}

// A value equal to `after` that reuses every equal part of `before`.
export const reusing = (before, after) => patch(before, diff(before, after));

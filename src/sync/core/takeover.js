// `takeover` is null, or {delivered} on a board device that someone else has
// replaced: it is read-only, and counts the results that it has sent since.
export function takeoverAfter(takeover, before, after) {
  if (after.role === 'board') {
    return null;
  }
  return takeover ?? (before?.role === 'board' ? {delivered: 0} : null);
}

export const isResult = op => op.type === 'finishGame';

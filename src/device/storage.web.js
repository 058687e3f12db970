const PREFIX = 'pegboard:';

// Blocked storage throws on every access. It holds nothing, so only a write
// has to fail; MMKV's browser version would accept the write and lose it.
function unlessBlocked(access, fallback) {
  try {
    return access();
  } catch {
    return fallback;
  }
}

export const storage = {
  getString: key =>
    unlessBlocked(() => localStorage.getItem(PREFIX + key)) ?? undefined,
  set: (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: key => unlessBlocked(() => localStorage.removeItem(PREFIX + key)),
  getAllKeys: () =>
    unlessBlocked(() => Object.keys(localStorage), [])
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length)),
};

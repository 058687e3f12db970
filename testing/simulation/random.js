// Mulberry32: the same seed always plays the same night.
export function createRandom(seed) {
  let state = seed;
  /* eslint-disable no-bitwise */
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  /* eslint-enable no-bitwise */
  const below = limit => Math.floor(next() * limit);
  return {
    below,
    chance: share => next() < share,
    pick: items => items[below(items.length)],
    // From [weight, item] pairs.
    weighted(pairs) {
      let left = below(pairs.reduce((sum, [weight]) => sum + weight, 0));
      return pairs.find(([weight]) => (left -= weight) < 0)[1];
    },
  };
}

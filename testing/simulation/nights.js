import {playNight} from './night.js';

// Plays these seeds. Answers with the summed counts and each failure's message.
export async function playNights(seeds, sabotage) {
  const totals = {};
  const failures = [];
  for (const seed of seeds) {
    try {
      for (const [name, count] of Object.entries(
        await playNight(seed, sabotage),
      )) {
        totals[name] = (totals[name] ?? 0) + count;
      }
    } catch (error) {
      failures.push(error.message);
    }
  }
  return {totals, failures};
}

export const seedsFrom = (first, count) =>
  Array.from({length: count}, (_, index) => first + index);

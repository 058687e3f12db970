const TIER_STEP = 250;

// What a fresh partnership may cost against the most even split of the same players.
const MAX_GAP_FOR_VARIETY = 500;

// Tuned with bench/fairness.bench.js.
export const WEIGHTS = {
  gap: 3,
  spread: 1,
  partners: 5,
  opponents: 1,
  known: 0,
  sameGroup: 6,
  passed: 1,
  passes: 1,
};

export function costOf(facts) {
  return (
    (WEIGHTS.gap * facts.gap) / TIER_STEP +
    (WEIGHTS.spread * Math.max(0, facts.spread - TIER_STEP)) / TIER_STEP +
    WEIGHTS.partners * facts.partners +
    WEIGHTS.opponents * facts.opponents +
    WEIGHTS.known * facts.known +
    WEIGHTS.sameGroup * facts.sameGroup +
    WEIGHTS.passed * facts.passed +
    WEIGHTS.passes * facts.passes
  );
}

// Drops the splits that are too lopsided to be worth any variety.
export function evenEnough(options) {
  const mostEven = new Map();
  for (const {group, gap} of options) {
    mostEven.set(group, Math.min(gap, mostEven.get(group) ?? Infinity));
  }
  return options.filter(
    ({group, gap}) => gap <= mostEven.get(group) + MAX_GAP_FOR_VARIETY,
  );
}

export function lowest(options, measure) {
  const values = options.map(measure);
  const least = Math.min(...values);
  return options.filter((_, index) => values[index] === least);
}

import fc from 'fast-check';

// FUZZ_SEED and FUZZ_RUNS make a new or a longer search.
export const SEED = Number(process.env.FUZZ_SEED ?? 1);
export const RUNS = Number(process.env.FUZZ_RUNS ?? 40);

const AWKWARD = [
  ...[
    null,
    true,
    0,
    -1,
    0.5,
    21,
    99,
    1e21,
    -1e308,
    2 ** 53,
    [],
    {},
    [[]],
    [null],
  ],
  ...[
    '',
    ' ',
    '\0',
    '%',
    '_',
    "'",
    '"',
    '\\',
    '../..',
    '<script>',
    '\u202e',
    '💥',
    'NaN',
  ],
  ...['__proto__', 'constructor', 'toString', 'length', 'x'.repeat(3000)],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '2027-03-28', '24:00', '01:30'],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '90',
    '-180',
    '1e999',
  ],
  {toString: 1, valueOf: 1},
  {length: 2},
];

const scalarsIn = value =>
  value !== null && typeof value === 'object'
    ? Object.values(value).flatMap(scalarsIn)
    : [value];

// Any JSON. Values from `known` make sense somewhere, so they get past the schemas.
export const junk = (known = []) =>
  fc.oneof(
    fc.constantFrom(...AWKWARD),
    fc.constantFrom(...AWKWARD, ...scalarsIn(known)),
    fc.jsonValue({maxDepth: 2}),
    fc.string({unit: 'grapheme'}),
  );

// `value` with a few of its parts dropped or replaced.
export function mangled(value, replacement) {
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) {
    return replacement;
  }
  const keys = Object.keys(value);
  const change = key =>
    fc.tuple(
      fc.constant(key),
      fc.option(mangled(value[key], replacement), {nil: undefined}),
    );
  const withChanges = changes =>
    Object.assign(
      Array.isArray(value) ? [...value] : {...value},
      Object.fromEntries(changes),
    );
  return keys.length === 0
    ? replacement
    : fc.oneof(
        {weight: 1, arbitrary: replacement},
        {
          weight: 9,
          arbitrary: fc
            .array(fc.oneof(...keys.map(change)), {minLength: 1, maxLength: 2})
            .map(withChanges),
        },
      );
}

export const samples = (arbitrary, numRuns = RUNS) =>
  fc.sample(arbitrary, {seed: SEED, numRuns, unbiased: true});

export const asText = value =>
  typeof value === 'string' ? value : JSON.stringify(value);

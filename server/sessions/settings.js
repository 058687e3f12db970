// A running board holds these, so they change only through its `editSettings` op.
export const BOARD_SETTINGS = [
  'courtCount',
  'format',
  'pickMode',
  'scoreMode',
  'winnersFirst',
];

export const LISTING_SETTINGS = [
  'sport',
  'levelMin',
  'levelMax',
  'capacity',
  'accepting',
];

export const pick = (input, names) =>
  Object.fromEntries(
    Object.entries(input).filter(
      ([name, value]) => names.includes(name) && value !== undefined,
    ),
  );

// The settings that the input gives, with flags as the database stores them.
export const settingColumns = (
  input,
  names = [...BOARD_SETTINGS, ...LISTING_SETTINGS],
) =>
  Object.fromEntries(
    Object.entries(pick(input, names)).map(([name, value]) => [
      name,
      typeof value === 'boolean' ? Number(value) : value,
    ]),
  );

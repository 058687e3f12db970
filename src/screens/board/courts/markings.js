// Each sport's lines inside its boundary, from its rule book's measurements.
// A line is [at, from, to]; `across` lines run parallel to the net. All three
// are shares of the court's length or width.
function court(length, width, {across = [], along = [], net = true}) {
  const shares =
    (atOf, spanOf) =>
    ([at, from = 0, to = spanOf]) => [at / atOf, from / spanOf, to / spanOf];
  return {
    across: across.map(shares(length, width)),
    along: along.map(shares(width, length)),
    net,
  };
}

// In metres, but for pickleball's feet.
export const MARKINGS = {
  badminton: court(13.4, 6.1, {
    across: [[0.76], [4.72], [8.68], [12.64]],
    along: [[0.46], [5.64], [3.05, 0, 4.72], [3.05, 8.68]],
  }),
  squash: court(9.75, 6.4, {
    across: [[5.44], [7.09, 0, 1.65], [7.09, 4.75]],
    along: [
      [3.2, 5.44],
      [1.65, 5.44, 7.09],
      [4.75, 5.44, 7.09],
    ],
    net: false,
  }),
  padel: court(20, 10, {across: [[3.05], [16.95]], along: [[5, 2.85, 17.15]]}),
  pickleball: court(44, 20, {
    across: [[15], [29]],
    along: [
      [10, 0, 15],
      [10, 29],
    ],
  }),
  tabletennis: court(2.74, 1.525, {along: [[0.7625]]}),
};

import {all, any, box, disc, not, outlined} from './canvas.js';
import {BLUE, FELT, RED, WHITE, WOOD, YELLOW} from './palette.js';

const board = any(box(2, 1, 29, 30), box(1, 2, 30, 29));
const lines = all(
  box(3, 3, 28, 21),
  not(any(box(4, 4, 14, 20), box(17, 4, 27, 20))),
);
const peg = (x, y, material) => outlined([disc(x, y, 2.3), material]);

// A court with two pegs a side, above a rail of those who wait.
export const logo = [
  ...outlined([board, WOOD]),
  [box(3, 3, 28, 21), FELT],
  [lines, WHITE[1]],
  ...[8, 16].flatMap(y => [...peg(9, y, BLUE), ...peg(22, y, RED)]),
  [box(3, 25, 28, 26), '#5A3416'],
  ...[5, 11, 17, 23].flatMap((x, place) =>
    outlined([box(x, 24, x + 3, 27), place ? WHITE : YELLOW]),
  ),
];

import {all, any, bar, box, disc, dots, not, outlined, oval} from './canvas.js';
import {
  BLUE,
  LIME,
  ORANGE,
  PINK,
  RED,
  SLATE,
  WHITE,
  WOOD,
  YELLOW,
} from './palette.js';

const ball = (material, radius = 3.6) =>
  outlined([disc(26, 26, radius), material]);

// A wrapped handle from the bottom left corner, with a coloured cap.
function grip(to, material, cap) {
  const handle = bar(-18.5, to, 1.5);
  return [
    [handle, material[1]],
    [all(handle, ({y}) => y % 3 === 0), material[2]],
    [bar(-18.5, -17, 2.2), cap[1]],
  ];
}

// The feathers fan out from a point just behind the cork.
const QUILLS = [-0.39, 0.39, -0.195, 0.195, 0];
const angleOf = ({along, across}) => Math.atan2(across, along + 17);
const reachOf = ({along, across}) => Math.hypot(across, along + 17);
const feather = angle => cell => {
  const turn = Math.abs(angleOf(cell) - angle);
  const beyond = Math.max(0, reachOf(cell) - 24.8);
  return cell.along > -9 && turn < 0.12 && Math.hypot(beyond, turn * 25) <= 2.9;
};
const skirt = any(...QUILLS.map(feather));
const seams = cell =>
  [-0.295, -0.1, 0.1, 0.295].some(
    angle => Math.abs(angleOf(cell) - angle) * reachOf(cell) < 0.45,
  );
const cork = any(disc(6.5, 24.5, 5), bar(-12.5, -7.5, 4.4));

const badminton = outlined(
  [skirt, WHITE],
  [all(skirt, seams), SLATE[0]],
  [all(skirt, cell => Math.abs(reachOf(cell) - 16) < 0.75), BLUE[1]],
  [cork, WOOD],
  [all(cork, bar(-10, -7, 5)), RED],
);

const teardrop = inset => cell =>
  oval(7.5, 9 - inset, 8.2 - inset)(cell) ||
  (cell.along < 4 &&
    Math.abs(cell.across) <= (cell.along + 8.5) * 0.64 - inset * 1.15);

const squash = [
  ...outlined(
    [any(teardrop(0), bar(-11, -6, 0.8)), ORANGE],
    [teardrop(2), SLATE[2]],
    [all(teardrop(2), ({x, y}) => x % 2 === 0 || y % 2 === 1), WHITE[1]],
    ...grip(-11, WHITE, ORANGE),
  ),
  ...ball(SLATE),
  [dots([25, 26], [27, 26]), YELLOW[1]],
];

const padelFace = disc(19.5, 11.5, 10.3);
const throat = ({along, across}) =>
  along < 0 && Math.abs(across) <= (along + 12.5) * 0.72;
const opening = ({along, across}) =>
  along < -4 && Math.abs(across) <= (along + 8.6) * 0.8;

const padel = [
  ...outlined(
    [all(any(padelFace, throat), not(opening)), BLUE],
    [all(disc(19, 11, 7), ({x, y}) => x % 3 === 1 && y % 3 === 2), '#10305E'],
    ...grip(-10.5, WHITE, BLUE),
  ),
  ...ball(LIME),
  [
    dots([26, 23], [26, 24], [25, 25], [24, 26], [23, 26], [28, 27], [27, 28]),
    WHITE[0],
  ],
];

const paddle = oval(4.2, 11.6, 8.2, 4);
const paddleFace = oval(4.2, 10.2, 6.8, 4);

const pickleball = [
  ...outlined(
    [any(paddle, bar(-9.5, 0, 2.2)), WHITE],
    [paddleFace, PINK[1]],
    [all(paddleFace, bar(-7, -0.5, 9)), PINK[2]],
    [all(paddleFace, bar(-0.5, 1, 9)), WHITE[1]],
    [all(paddleFace, bar(2.5, 4, 9)), YELLOW[1]],
    ...grip(-10, [SLATE[0], SLATE[0], SLATE[1]], PINK),
  ),
  ...ball(YELLOW, 4.3),
  [
    dots(
      [26, 26],
      [24, 24],
      [28, 24],
      [24, 28],
      [28, 28],
      [26, 23],
      [23, 26],
      [29, 26],
      [26, 29],
    ),
    '#7A5500',
  ],
];

const blade = disc(18.5, 12.5, 10.8);

const tabletennis = [
  ...outlined(
    [any(blade, bar(-7.5, 0, 3.6)), WOOD[0]],
    [all(blade, ({along}) => along > -3.4), RED],
    [
      any(
        box(14, 6, 16, 6),
        box(13, 7, 14, 7),
        box(12, 8, 12, 9),
        dots([13, 8]),
      ),
      RED[0],
    ],
    [bar(-17.5, -4, 2.2), WOOD],
  ),
  ...ball(WHITE),
];

export const sports = {badminton, squash, padel, pickleball, tabletennis};

import sharp from 'sharp';
import {INK} from './palette.js';

const CELLS = 32;

// A shape is a test of a cell. It gets the cell's x and y, and its distances
// `along` and `across` the diagonal that rises to the right.
function cellAt(x, y) {
  const along = (x - y) / Math.SQRT2;
  const across = (x + y - (CELLS - 1)) / Math.SQRT2;
  return {x, y, along, across};
}

export const disc = (x, y, radius) => cell =>
  Math.hypot(cell.x - x, cell.y - y) <= radius;

export const box =
  (left, top, right, bottom) =>
  ({x, y}) =>
    x >= left && x <= right && y >= top && y <= bottom;

export const bar =
  (from, to, halfWidth) =>
  ({along, across}) =>
    along >= from && along <= to && Math.abs(across) <= halfWidth;

// An oval on the diagonal; a higher power squares its corners.
export const oval =
  (centre, length, width, power = 2) =>
  ({along, across}) =>
    Math.abs((along - centre) / length) ** power +
      Math.abs(across / width) ** power <=
    1;

export const dots =
  (...points) =>
  ({x, y}) =>
    points.some(point => point[0] === x && point[1] === y);

export const all =
  (...shapes) =>
  cell =>
    shapes.every(shape => shape(cell));
export const any =
  (...shapes) =>
  cell =>
    shapes.some(shape => shape(cell));
export const not = shape => cell => !shape(cell);

const beside = (x, y) => [
  [x - 1, y],
  [x, y - 1],
  [x + 1, y],
  [x, y + 1],
];

// The cells that touch a shape from outside.
const rim = shape => cell =>
  !shape(cell) && beside(cell.x, cell.y).some(place => shape(cellAt(...place)));

// A layer is [shape, colour or material]. This one adds a dark outline.
export const outlined = (...layers) => [
  [rim(any(...layers.map(([shape]) => shape))), INK],
  ...layers,
];

function colourAt([shape, paint], x, y) {
  if (typeof paint === 'string') {
    return paint;
  }
  const [left, up, right, down] = beside(x, y).map(place =>
    shape(cellAt(...place)),
  );
  const [light, base, shade] = paint;
  if (!right || !down) {
    return shade;
  }
  return left && up ? base : light;
}

function* cellsOf(layers) {
  for (let y = 0; y < CELLS; y++) {
    for (let x = 0; x < CELLS; x++) {
      const top = layers.findLast(([shape]) => shape(cellAt(x, y)));
      if (top) {
        yield `<rect x="${x}" y="${y}" width="1" height="1" fill="${colourAt(top, x, y)}"/>`;
      }
    }
  }
}

// The layers, later ones on top, as a PNG with a transparent ground.
export function render(layers, size) {
  const crisp = CELLS * 32;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${crisp}" height="${crisp}" viewBox="0 0 ${CELLS} ${CELLS}">${[...cellsOf(layers)].join('')}</svg>`;
  const kernel = size % CELLS === 0 ? 'nearest' : 'mitchell';
  return sharp(Buffer.from(svg))
    .resize(size, size, {kernel})
    .png({palette: true, dither: 0})
    .toBuffer();
}

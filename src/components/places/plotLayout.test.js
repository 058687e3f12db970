import {spotAt} from '../../place/bearing';
import {MARKER_SIZE, placeMarkers, projection} from './plotLayout';

const CENTRE = {lat: 55.95, lon: -3.19};
const plot = projection(CENTRE, 10, 344);
const at = (east, north) => spotAt(CENTRE, {east, north});

test('north is up, and a venue beyond the edge keeps its number but is not drawn', () => {
  const markers = placeMarkers([at(0, 5), at(11, 0), at(-10, 0)], plot);
  expect(
    markers.map(({number, x, y}) => [number, Math.round(x), Math.round(y)]),
  ).toEqual([
    [1, 172, 97],
    [3, 22, 172],
  ]);
});

test('venues in one street do not hide each other', () => {
  const markers = placeMarkers(
    Array.from({length: 12}, (_, index) => at(3, index / 100)),
    plot,
  );
  const gaps = markers.flatMap((a, index) =>
    markers
      .slice(index + 1)
      .map(b => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))),
  );
  expect(markers).toHaveLength(12);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(MARKER_SIZE);
});

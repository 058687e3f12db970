import {compassPoint, offsetOf, spotAt} from './bearing';

const LONDON = {lat: 51.5074, lon: -0.1278};
const PARIS = {lat: 48.8566, lon: 2.3522};

test('Paris is 344 km from London, on a bearing of 148°', () => {
  const {east, north} = offsetOf(LONDON, PARIS);
  expect(Math.hypot(east, north)).toBeCloseTo(344, 0);
  expect((Math.atan2(east, north) * 180) / Math.PI).toBeCloseTo(148, 0);
  expect(compassPoint(LONDON, PARIS)).toBe('se');
  expect(compassPoint(PARIS, LONDON)).toBe('nw');
});

test.each([
  ['Britain', LONDON, PARIS],
  ['the date line', {lat: -16.8, lon: 179.9}, {lat: -16.7, lon: -179.8}],
  ['the far north', {lat: 78.2, lon: 15.6}, {lat: 78.4, lon: 14.1}],
])('an offset leads back to its spot across %s', (_, centre, spot) => {
  const {lat, lon} = spotAt(centre, offsetOf(centre, spot));
  expect(lat).toBeCloseTo(spot.lat, 8);
  expect(lon).toBeCloseTo(spot.lon, 8);
});

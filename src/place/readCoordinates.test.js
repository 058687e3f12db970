import readCoordinates from './readCoordinates';

test.each([
  '55.95, -3.19',
  '55.95,-3.19',
  ' 55.95\u00a0 -3.19\n',
  '(55.95, −3.19)',
  '55,95; -3,19',
  '55,95, -3,19',
])('%j is a spot', text => {
  expect(readCoordinates(text)).toMatchObject({lat: 55.95, lon: -3.19});
});

test.each([
  '10001-2345',
  '1000 001',
  '55,95',
  '95.1, 3.2',
  '5.5, 181.0',
  'G62',
])('%j is left to the place search', text => {
  expect(readCoordinates(text)).toBeNull();
});

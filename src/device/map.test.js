test.each([
  ['android', '', false],
  ['android', 'a-key', true],
  ['ios', '', true],
])('%s with the key "%s" shows a map: %s', (system, googleMapsKey, shows) => {
  jest.resetModules();
  jest.doMock('../../app.json', () => ({googleMapsKey}));
  require('react-native').Platform.OS = system;
  const {canShowMap, MapView} = require('./map');
  expect([canShowMap, Boolean(MapView)]).toEqual([shows, shows]);
});

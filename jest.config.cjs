const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@sayem314',
  'nanoid',
  'standard-navigation',
];

const project = (platform, tests) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/src'],
  testMatch: [tests],
  resolver: 'react-native-reanimated/jest/resolver',
  // The source that Metro takes; the compiled copy's worklets capture too much.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/jest/nativeModules.js',
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
});

module.exports = {
  // A *.platforms.test.js file runs a second time, on Android's React Native.
  projects: [
    project('ios', '**/*.test.js'),
    project('android', '**/*.platforms.test.js'),
  ],
  // A first render includes compiling React Native, which is slow when cold.
  testTimeout: 120000,
};

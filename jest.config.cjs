const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@sayem314',
  'nanoid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  // The source that Metro takes; the compiled copy's worklets capture too much.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/jest/nativeModules.js',
  ],
  transform: {
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  // A first render includes compiling React Native, which is slow when cold.
  testTimeout: 60000,
};

import {darkPalette, lightPalette} from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

const onPanels = ['onSurface', 'onSurfaceVariant', 'primary', 'error'];
const TEXT_ON = {
  felt: ['onFelt', 'onFeltMuted', 'brass'],
  feltDeep: ['onFelt', 'onFeltMuted', 'brass'],
  wood: ['onWood', 'onWoodMuted', 'brass'],
  woodRaised: ['onWood', 'onWoodMuted', 'brass'],
  peg: ['onPeg'],
  brass: ['onBrass'],
  sideA: ['onSide'],
  sideB: ['onSide'],
  background: onPanels,
  surface: onPanels,
  surfaceVariant: onPanels,
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer'],
  secondaryContainer: ['onSecondaryContainer'],
  error: ['onError'],
  errorContainer: ['onErrorContainer'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
};

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('text in the %s theme has a contrast of at least 4.5', (_name, palette) => {
  const faint = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
    inks
      .filter(ink => !(contrast(palette[ink], palette[ground]) >= 4.5))
      .map(ink => `${ink} on ${ground}`),
  );
  expect(faint).toEqual([]);
});

import sharp from 'sharp';
import {render} from './canvas.js';
import {logo} from './logo.js';
import {FELT} from './palette.js';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// The logo, filling a share of a square.
async function icon(size, share, background) {
  const mark = await render(logo, 2 * Math.round((size * share) / 2));
  const square = sharp({
    create: {width: size, height: size, channels: 4, background},
  }).composite([{input: mark}]);
  // The App Store refuses an icon with an alpha channel.
  return (background === FELT ? square.removeAlpha() : square)
    .png({compressionLevel: 9})
    .toBuffer();
}

const androidIcons = Object.entries(DENSITIES).flatMap(([density, scale]) => {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  return [
    [`${folder}/ic_launcher.png`, icon(48 * scale, 1, '#0000')],
    // A launcher may mask all but a circle of 66 dp out of 108.
    [
      `${folder}/ic_launcher_foreground.png`,
      icon(108 * scale, 48 / 108, '#0000'),
    ],
  ];
});

// Each is [path, promise of a PNG].
export const icons = [
  ...androidIcons,
  [
    'ios/Pegboard/Images.xcassets/AppIcon.appiconset/icon.png',
    icon(1024, 0.75, FELT),
  ],
  ['web/public/icon-192.png', icon(192, 2 / 3, FELT)],
  ['web/public/icon-512.png', icon(512, 0.5625, FELT)],
];

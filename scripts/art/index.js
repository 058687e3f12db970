// Redraws the pictures, icons, splash and chime. The results are committed.
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {root, runTool} from '../run.js';
import {render} from './canvas.js';
import {chimeWav} from './chime.js';
import {icons} from './icons.js';
import {logo} from './logo.js';
import {FELT} from './palette.js';
import {sports} from './sports.js';

const SIZE = 512;

const files = [
  ...Object.entries(sports).map(([sport, layers]) => [
    `src/assets/sports/${sport}.png`,
    render(layers, SIZE),
  ]),
  ['src/assets/logo.png', render(logo, SIZE)],
  ['src/assets/sounds/chime.wav', chimeWav()],
  ['android/app/src/main/res/raw/chime.wav', chimeWav()],
  ...icons,
];

for (const [file, content] of files) {
  await mkdir(path.dirname(path.join(root, file)), {recursive: true});
  await writeFile(path.join(root, file), await content);
}

await runTool('react-native-bootsplash', [
  'generate',
  'src/assets/logo.png',
  '--platforms=android,ios',
  `--background=${FELT}`,
  '--logo-width=128',
  '--assets-output=build/bootsplash',
]);
await rm(path.join(root, 'build/bootsplash'), {recursive: true});

// The Android and iOS release bundles, compiled as a native build would.
import {mkdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {ensureInstalled} from './install.js';
import {root, run, runTool} from './run.js';

const COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  COMPILERS[process.platform],
);

await ensureInstalled();

for (const platform of ['android', 'ios']) {
  const folder = path.join(root, 'build', platform);
  const script = path.join(folder, 'index.bundle');
  const bytecode = path.join(folder, 'index.hbc');
  mkdirSync(folder, {recursive: true});
  await runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--assets-dest=${folder}`,
  ]);
  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(root, bytecode)}: ${megabytes} MB of Hermes bytecode`,
  );
}

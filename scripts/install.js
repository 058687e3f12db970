import {existsSync} from 'node:fs';
import path from 'node:path';
import {readJson, root, run, TO_STDERR} from './run.js';

export function isInstalled(group) {
  return Object.entries(readJson('package.json')[group]).every(
    ([name, version]) => {
      const manifest = path.join(root, 'node_modules', name, 'package.json');
      return existsSync(manifest) && readJson(manifest).version === version;
    },
  );
}

// Installs what is missing. With `tools` false, the server's packages will do.
export async function ensureInstalled({tools = true} = {}) {
  if (
    isInstalled('dependencies') &&
    (!tools || isInstalled('devDependencies'))
  ) {
    return;
  }
  console.error('Installing packages. This takes a few minutes, once.');
  // `npm ci` would first delete the packages of a server that is running.
  const args = existsSync(path.join(root, 'node_modules'))
    ? ['install', '--no-save', '--include=dev']
    : ['ci', tools ? '--include=dev' : '--omit=dev'];
  await run('npm', [...args, '--no-global', '--no-audit', '--no-fund'], {
    ...TO_STDERR,
    env: {PEGBOARD_SKIP_BUILD: '1'},
  });
}

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export const readJson = (...place) =>
  JSON.parse(readFileSync(path.resolve(root, ...place), 'utf8'));

// Keeps progress out of a caller's own output, such as `npm pack --json`.
export const TO_STDERR = {stdio: ['ignore', 2, 2]};

// Runs a command in the project's root, and throws unless it succeeds.
export async function run(command, args, {env, stdio = 'inherit'} = {}) {
  const child = spawn(command, args, {
    cwd: root,
    stdio,
    env: {...process.env, ...env},
    // On Windows npm is a batch file.
    shell: process.platform === 'win32' && command === 'npm',
  });
  const stop = () => child.kill();
  process.once('exit', stop);
  const [code, signal] = await once(child, 'exit').finally(() =>
    process.off('exit', stop),
  );
  if (code !== 0) {
    const name = [command, args[0]].map(part => path.basename(part)).join(' ');
    throw new Error(`${name} ended with ${signal ?? `code ${code}`}`);
  }
}

export const runNode = (args, options) => run(process.execPath, args, options);

// Runs the command that an installed package is named for.
export function runTool(name, args, options) {
  const folder = path.join(root, 'node_modules', name);
  const {bin} = readJson(folder, 'package.json');
  return runNode([path.join(folder, bin[name] ?? bin), ...args], options);
}

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

// Runs a command in the project's root, and throws unless it succeeds.
export async function run(command, args, env = {}) {
  const child = spawn(command, args, {
    cwd: root,
    stdio: 'inherit',
    env: {...process.env, ...env},
    // On Windows npm is a batch file.
    shell: process.platform === 'win32' && command === 'npm',
  });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) {
    throw new Error(`${command} ${args[0]} ended with ${signal ?? code}`);
  }
}

// Runs the command of an installed package.
export const runTool = (name, args, env) =>
  run('npm', ['exec', '--no', '--', name, ...args], env);

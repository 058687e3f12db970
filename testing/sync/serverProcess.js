import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

const CLI = new URL('../../server/cli/index.js', import.meta.url);

// `pegboard serve` in a process of its own, or another `script` whose first
// line of output ends with its address. Resolves to {child, url}.
export async function forkServer({
  dataDir,
  port = 0,
  script = CLI,
  execArgv = [],
}) {
  const child = fork(script, ['serve'], {
    env: {DATA_DIR: dataDir, WEB_DIR: dataDir, PORT: port},
    execArgv,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    once(child, 'exit').then(() => []),
  ]);
  if (!line) {
    throw new Error('The server stopped before it listened.');
  }
  return {child, url: line.split(' ').at(-1)};
}

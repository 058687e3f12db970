import {existsSync, renameSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {filesUnder, isTest} from './files.js';
import {ensureInstalled} from './install.js';
import {root, runTool, TO_STDERR} from './run.js';

export const webAppDir = path.join(root, 'web', 'dist');

const changedAt = file =>
  statSync(path.resolve(root, file), {throwIfNoEntry: false})?.mtimeMs ?? 0;

function isCurrent() {
  const builtAt = changedAt(path.join(webAppDir, 'index.html'));
  return [
    'App.js',
    'app.json',
    'package-lock.json',
    ...filesUnder('src', 'rules', 'web'),
  ]
    .filter(
      file => !isTest(file) && !path.join(root, file).startsWith(webAppDir),
    )
    .every(file => changedAt(file) < builtAt);
}

// Builds the browser app unless it is up to date. An installed package has
// the build and no source.
export async function ensureWebApp() {
  if (!existsSync(path.join(root, 'App.js')) || isCurrent()) {
    return;
  }
  await ensureInstalled();
  console.error('Building the app for the browser.');
  // A running server must never serve half a build.
  const draft = path.join(root, 'build', `web-${process.pid}`);
  await runTool(
    'vite',
    [
      'build',
      '--config',
      'web/vite.config.js',
      '--outDir',
      draft,
      '--emptyOutDir',
      '--logLevel',
      'warn',
    ],
    {...TO_STDERR, env: {NODE_ENV: 'production'}},
  );
  rmSync(webAppDir, {recursive: true, force: true});
  renameSync(draft, webAppDir);
  console.error('The app is built.');
}

// npm runs this after an install in a checkout, and before it packs one,
// which is also how it installs from a git URL.
import {ensureInstalled, isInstalled} from './install.js';
import {runTool, TO_STDERR} from './run.js';
import {ensureWebApp} from './webApp.js';

const skipsBuild = Boolean(process.env.PEGBOARD_SKIP_BUILD);

if (process.env.npm_command === 'pack' && !skipsBuild) {
  await ensureInstalled();
}
if (isInstalled('devDependencies')) {
  await runTool('patch-package', ['--error-on-fail'], TO_STDERR);
  if (!skipsBuild) {
    await ensureWebApp();
  }
}

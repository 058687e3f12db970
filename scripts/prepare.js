// npm runs this after an install in a checkout, and before it packs one,
// which is also how it installs from a git URL.
import {ensureInstalled, isInstalled} from './install.js';
import {runTool, TO_STDERR} from './run.js';
import {ensureWebApp} from './webApp.js';

const {env} = process;
const skipsBuild = Boolean(env.PEGBOARD_SKIP_BUILD);

// To prepare a git clone, npm runs `npm install` in it, and passes --global on
// by mistake (npm/cli#8440). That installs no tools, and without --install-links
// it leaves the command linked to the clone, which npm then deletes.
const isGlobalFromGit = env.npm_config_global && env._PACOTE_NO_PREPARE_;

if (isGlobalFromGit && !env.npm_config_install_links) {
  console.error('To install globally from git, add --install-links.');
  process.exit(1);
}

if ((env.npm_command === 'pack' || isGlobalFromGit) && !skipsBuild) {
  await ensureInstalled();
}
if (isInstalled('devDependencies')) {
  await runTool('patch-package', ['--error-on-fail'], TO_STDERR);
  if (!skipsBuild) {
    await ensureWebApp();
  }
}

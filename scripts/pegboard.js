// The `pegboard` command for a checkout that may have no packages yet.
import {ensureInstalled} from './install.js';

await ensureInstalled({tools: process.argv[2] === 'demo'});
await import('../server/cli/index.js');

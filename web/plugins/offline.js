import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';

// Writes sw.js: the service worker, headed by what this build must keep.
export const offline = () => ({
  name: 'offline',
  enforce: 'post',
  generateBundle(_options, bundle) {
    const assets = Object.keys(bundle)
      .filter(file => file.startsWith('assets/'))
      .sort();
    const build = {
      id: createHash('sha256')
        .update(bundle['index.html'].source + assets)
        .digest('hex'),
      assets: assets.map(file => `/${file}`),
    };
    const worker = readFileSync(
      new URL('../serviceWorker.js', import.meta.url),
    );
    this.emitFile({
      type: 'asset',
      fileName: 'sw.js',
      source: `const BUILD = ${JSON.stringify(build)};\n${worker}`,
    });
  },
});

import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

const ENCODERS = {
  br: bytes =>
    promisify(brotliCompress)(bytes, {
      params: {[constants.BROTLI_PARAM_QUALITY]: 9},
    }),
  // Browsers accept Brotli only over HTTPS.
  gz: bytes => promisify(gzip)(bytes, {level: 9}),
};

// Compresses once at build time, so that the server only sends files.
export const compress = () => ({
  name: 'compress',
  async writeBundle({dir}, bundle) {
    for (const name of Object.keys(bundle).filter(file =>
      /\.(js|css|html)$/.test(file),
    )) {
      const file = path.join(dir, name);
      const bytes = await readFile(file);
      for (const [extension, encode] of Object.entries(ENCODERS)) {
        await writeFile(`${file}.${extension}`, await encode(bytes));
      }
    }
  },
});

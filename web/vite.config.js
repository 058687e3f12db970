import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {compress} from './plugins/compress.js';
import {fonts} from './plugins/fonts.js';
import {offline} from './plugins/offline.js';
import {worklets} from './plugins/worklets.js';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [rnw(), worklets(), fonts(), offline(), compress()],
  build: {
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    // One script, so a board that has loaded never needs the network for code.
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {
      checks: {pluginTimings: false},
      onLog(level, log, report) {
        // Only Android reaches the code that imports it.
        if (!log.message.includes('"PermissionsAndroid"')) {
          report(level, log);
        }
      },
    },
  },
});

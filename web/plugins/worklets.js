import {transformAsync} from '@babel/core';
import {createRequire} from 'node:module';

const plugin = createRequire(import.meta.url).resolve(
  'react-native-worklets/plugin',
);

// Without the worklets plugin, animations freeze silently. Babel is slow, so
// it sees only the files that can hold a worklet.
export const worklets = () => ({
  name: 'worklets',
  transform: {
    filter: {
      id: /\.js$/,
      code: /['"](worklet|react-native-(reanimated|gesture-handler|worklets))['"]/,
    },
    async handler(source, filename) {
      const {code} = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: [
          [
            plugin,
            {omitNativeOnlyData: true, substituteWebPlatformChecks: true},
          ],
        ],
      });
      return {code, map: null};
    },
  },
});

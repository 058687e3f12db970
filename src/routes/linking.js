import {linkPrefixes} from '../device/serverUrl';
import {SCREENS} from './screens';

const screens = Object.fromEntries(
  Object.entries(SCREENS).map(([name, {path}]) => [name, path]),
);

export const linking = {
  prefixes: linkPrefixes,
  config: {
    initialRouteName: 'Home',
    screens: {...screens, SignIn: {path: screens.SignIn, alias: ['oauth']}},
  },
};

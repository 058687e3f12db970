import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {onReconnectHint} from './network';

test('the reachability probe is off', () => {
  const [[settings]] = NetInfo.configure.mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test('a new network or a return to the app is a hint, and nothing else is', () => {
  const hint = jest.fn();
  onReconnectHint(hint);
  const [[network]] = NetInfo.addEventListener.mock.calls;
  const [, appState] = AppState.addEventListener.mock.lastCall;
  const wifi = {isConnected: true, type: 'wifi'};

  [wifi, wifi, {isConnected: false, type: 'none'}].forEach(network);
  appState('background');
  expect(hint).not.toHaveBeenCalled();

  [wifi, {isConnected: true, type: 'cellular'}].forEach(network);
  appState('active');
  expect(hint).toHaveBeenCalledTimes(3);
});

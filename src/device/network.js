import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// The default probe calls a Google address, and a hall's network may reach
// our server without reaching the internet.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  useNativeReachability: false,
});

// Calls back when reconnecting is worth a try. Only the server's answer
// proves a connection.
export function onReconnectHint(callback) {
  let lastNetwork;
  const stopNetInfo = NetInfo.addEventListener(({isConnected, type}) => {
    const network = isConnected ? type : null;
    // The first report is the present state, not a change.
    if (network && lastNetwork !== undefined && network !== lastNetwork) {
      callback();
    }
    lastNetwork = network;
  });
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      callback();
    }
  });
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}

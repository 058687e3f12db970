import {View} from 'react-native';

// Calls `onTouch` at each touch inside it, and leaves the touch to its target.
export default function TouchWatcher({onTouch, ...props}) {
  function notice() {
    onTouch();
    return false;
  }
  return <View onStartShouldSetResponderCapture={notice} {...props} />;
}

import {BackHandler, Platform} from 'react-native';

// Gives Android's Back to `onPress` alone, until the returned function is called.
export function takeBackButton(onPress) {
  if (Platform.OS === 'android') {
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onPress?.();
      return true;
    }).remove;
  }
}

import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useFocusEffect} from '@react-navigation/native';

// On the only screen left, Android's Back would close the app.
export default function useStayInApp(isLocked) {
  useFocusEffect(
    useCallback(() => {
      if (isLocked && Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => true)
          .remove;
      }
    }, [isLocked]),
  );
}

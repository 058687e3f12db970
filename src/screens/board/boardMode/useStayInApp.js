import {useCallback} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {takeBackButton} from '../../../device/backButton';

// On the only screen left, Android's Back would close the app.
export default function useStayInApp(isLocked) {
  useFocusEffect(
    useCallback(() => (isLocked ? takeBackButton() : undefined), [isLocked]),
  );
}

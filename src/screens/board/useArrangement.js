import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {arrange} from './arrange';

export default function useArrangement() {
  const {width, height, fontScale} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  return useMemo(
    () => arrange({width: width - left - right, height, fontScale}),
    [width, height, fontScale, left, right],
  );
}

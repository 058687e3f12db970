import {useWindowDimensions} from 'react-native';

// Whether there is room for two columns side by side.
export default function useWide(from = 840) {
  return useWindowDimensions().width >= from;
}

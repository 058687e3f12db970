import {useWindowDimensions} from 'react-native';

// Whether there is room for two columns side by side.
export default function useWide() {
  return useWindowDimensions().width >= 840;
}

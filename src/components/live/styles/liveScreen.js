import {StyleSheet} from 'react-native';
import {column} from '../../../theme';

export const liveStyles = StyleSheet.create({
  fill: {flex: 1},
  list: {
    ...column,
    padding: 16,
    gap: 8,
  },
});

import {StyleSheet} from 'react-native';
import {COLUMN_WIDTH} from '../../../theme';

export const liveStyles = StyleSheet.create({
  fill: {flex: 1},
  list: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: 16,
    gap: 8,
  },
});

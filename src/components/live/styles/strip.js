import {StyleSheet} from 'react-native';
import {TOUCH} from '../../../theme';

export const stripStyles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    rowGap: 4,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderBottomWidth: 2,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    gap: 12,
  },
  title: {fontWeight: '700', lineHeight: 20},
});

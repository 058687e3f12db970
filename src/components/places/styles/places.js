import {TOUCH, themedStyles} from '../../../theme';

export const usePlaceStyles = themedStyles(() => ({
  findButton: {minHeight: 56},
  bar: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH},
}));

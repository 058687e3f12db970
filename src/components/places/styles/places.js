import {TOUCH, themedStyles} from '../../../theme';

export const usePlaceStyles = themedStyles(colors => ({
  findButton: {minHeight: 56},
  bar: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH},
  barIcon: {width: 24},
  strong: {fontWeight: '700'},
  link: {fontWeight: '700', color: colors.primary},
}));

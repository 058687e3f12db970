import {CORNER, TOUCH, centred, themedStyles} from '../../../theme';

export const usePlaceStyles = themedStyles(colors => ({
  findButton: {
    width: 56,
    height: 56,
    ...centred,
    borderRadius: CORNER,
    backgroundColor: colors.primary,
  },
  bar: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH},
  barIcon: {width: 24},
  strong: {fontWeight: '700'},
  link: {fontWeight: '700', color: colors.primary},
}));

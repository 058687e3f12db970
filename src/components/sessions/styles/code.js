import {CORNER, themedStyles} from '../../../theme';

export const useCodeStyles = themedStyles(colors => ({
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CORNER,
    backgroundColor: colors.woodRaised,
  },
  label: {flex: 1, color: colors.onWood},
  digits: {letterSpacing: 6},
}));

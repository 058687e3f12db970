import {CORNER, themedStyles} from '../../../theme';

export const useSessionStyles = themedStyles(colors => ({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  mainOfPair: {flexGrow: 1},
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CORNER,
    backgroundColor: colors.woodRaised,
  },
  codeLabel: {flex: 1, color: colors.onWood},
  digits: {letterSpacing: 6},
}));

import {CORNER, themedStyles} from '../../../../theme';

export const useNameStyles = themedStyles(colors => ({
  // Steady, so that the field does not jump about as the matches thin out.
  results: {minHeight: 220, gap: 8},
  peg: {
    flexGrow: 1,
    flexBasis: '40%',
    maxWidth: '50%',
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: CORNER,
    backgroundColor: colors.peg,
  },
  name: {color: colors.onPeg, fontWeight: '700', fontSize: 18},
  status: {color: colors.onPeg},
}));

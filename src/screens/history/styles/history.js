import {
  CORNER,
  TOUCH,
  centred,
  sideGrounds,
  themedStyles,
} from '../../../theme';

export const useHistoryStyles = themedStyles(colors => ({
  result: {gap: 4},
  letter: {...centred, width: 28, minHeight: 28, borderRadius: 2},
  ...sideGrounds(colors),
  winner: {fontWeight: '700'},
  voided: {textDecorationLine: 'line-through', color: colors.onSurfaceVariant},
  score: {minWidth: 32, textAlign: 'right'},
  heading: {alignItems: 'center'},
  when: {flexGrow: 1},
  dispute: {borderWidth: 2, borderColor: colors.error},
  side: {flex: 1, gap: 8, padding: 8, borderRadius: CORNER},
  place: {
    ...centred,
    minHeight: TOUCH,
    padding: 4,
    borderRadius: CORNER,
    backgroundColor: colors.peg,
  },
  liftedPlace: {backgroundColor: colors.brass},
  placeName: {color: colors.onPeg, fontWeight: '700', textAlign: 'center'},
}));

import {CORNER, centred, sideGrounds, themedStyles} from '../../../../theme';

export const PLATE_PADDING = 6;

export const useSideStyles = themedStyles(colors => ({
  places: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  lyingEnd: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 6,
  },
  uprightEnd: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
  },
  plate: {
    paddingHorizontal: PLATE_PADDING,
    paddingVertical: 1,
    borderRadius: CORNER,
  },
  ...sideGrounds(colors),
  peg: {backgroundColor: colors.peg},
  empty: {
    borderRadius: CORNER,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.brass,
    backgroundColor: colors.feltDeep,
  },
  tag: {
    ...centred,
    borderWidth: 1,
    borderColor: colors.onSide,
  },
}));

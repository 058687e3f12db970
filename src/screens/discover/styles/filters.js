import {CORNER, TOUCH, themedStyles} from '../../../theme';

export const useFilterStyles = themedStyles(colors => ({
  sports: {flexDirection: 'row', gap: 3},
  sport: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 4,
    borderRadius: CORNER,
    borderWidth: 2,
    borderColor: colors.felt,
    backgroundColor: colors.felt,
  },
  chosenSport: {borderColor: colors.brass, backgroundColor: colors.feltDeep},
  sportName: {fontSize: 11, color: colors.onFelt},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderRadius: CORNER,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  fields: {gap: 12},
  show: {marginTop: 8},
  pane: {flexGrow: 0, width: 380},
  paneContent: {gap: 8, padding: 16, paddingVertical: 8, paddingRight: 0},
}));

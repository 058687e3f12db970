import {CORNER, themedStyles} from '../../../theme';

export const TWO_COLUMNS_FROM = 1100;

export const useDiscoverStyles = themedStyles(colors => ({
  panes: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: 1400,
    alignSelf: 'center',
  },
  results: {flex: 1},
  content: {paddingHorizontal: 12, paddingBottom: 12},
  head: {gap: 8, padding: 4},
  cell: {flex: 1, padding: 4},
  halfCell: {maxWidth: '50%'},
  outdated: {opacity: 0.6},
  venues: {gap: 8},
  beside: {flexDirection: 'row', alignItems: 'flex-start', gap: 16},
  mapHalf: {width: '55%', maxWidth: 480},
  searchHere: {position: 'absolute', bottom: 4, alignSelf: 'center'},
  tray: {
    gap: 8,
    padding: 8,
    borderRadius: CORNER,
    backgroundColor: colors.background,
  },
}));

import {CORNER, themedStyles} from '../../../theme';

export const useClubStyles = themedStyles(colors => ({
  head: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  crest: {padding: 8, borderRadius: CORNER, backgroundColor: colors.felt},
  name: {fontWeight: '700'},
  week: {flexDirection: 'row', gap: 2},
  day: {
    flex: 1,
    overflow: 'hidden',
    paddingVertical: 4,
    borderRadius: 2,
    textAlign: 'center',
    color: colors.onSurfaceVariant,
  },
  playedDay: {
    fontWeight: '700',
    color: colors.onPeg,
    backgroundColor: colors.peg,
  },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
}));

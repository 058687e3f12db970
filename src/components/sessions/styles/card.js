import {CORNER, themedStyles} from '../../../theme';

export const useCardStyles = themedStyles(colors => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: CORNER,
    backgroundColor: colors.surface,
  },
  face: {flexGrow: 1, flexDirection: 'row'},
  art: {padding: 8, paddingTop: 12, backgroundColor: colors.felt},
  spent: {backgroundColor: colors.outline},
  body: {flex: 1, gap: 2, padding: 12},
  title: {fontWeight: '700'},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4},
  baseline: {
    paddingBottom: 8,
    borderBottomWidth: 2,
    borderColor: colors.onFelt,
  },
  onFelt: {color: colors.onFelt},
  onFeltMuted: {color: colors.onFeltMuted},
  coming: {marginTop: 4},
  follow: {
    borderRadius: 0,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));

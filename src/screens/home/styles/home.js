import {CORNER, themedStyles} from '../../../theme';

export const useHomeStyles = themedStyles(colors => ({
  onFelt: {color: colors.onFelt},
  onFeltMuted: {color: colors.onFeltMuted},
  parade: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: 12,
    borderBottomWidth: 2,
    borderColor: colors.onFelt,
  },
  quiet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: CORNER,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  ways: {flexDirection: 'row', gap: 8},
  way: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    padding: 12,
    borderRadius: CORNER,
    backgroundColor: colors.woodRaised,
  },
  wayText: {fontWeight: '700', textAlign: 'center', color: colors.onWood},
}));

import {CORNER, themedStyles} from '../../../../theme';

export const useToolStyles = themedStyles(colors => ({
  code: {flexDirection: 'row', alignItems: 'center', paddingVertical: 4},
  codeLabel: {flex: 1, color: colors.onFelt},
  digits: {letterSpacing: 6},
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 8,
    borderRadius: CORNER,
    backgroundColor: colors.surfaceVariant,
  },
}));

import {CORNER, themedStyles} from '../../../../theme';

export const useToolStyles = themedStyles(colors => ({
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

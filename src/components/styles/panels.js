import {CORNER, TOUCH, centred, themedStyles} from '../../theme';

export const usePanelStyles = themedStyles(colors => ({
  panel: {
    backgroundColor: colors.surface,
    borderRadius: CORNER,
    padding: 12,
    gap: 8,
  },
  felt: {backgroundColor: colors.felt},
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH,
    paddingVertical: 4,
  },
  muted: {opacity: 0.5},
  badge: {
    alignSelf: 'flex-start',
    borderRadius: 2,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 3,
    fontWeight: '700',
  },
  plain: {backgroundColor: colors.surfaceVariant, color: colors.onSurface},
  good: {
    backgroundColor: colors.primaryContainer,
    color: colors.onPrimaryContainer,
  },
  live: {backgroundColor: colors.brass, color: colors.onBrass},
  bad: {backgroundColor: colors.errorContainer, color: colors.onErrorContainer},
  empty: {alignItems: 'center', gap: 12, padding: 24},
  emptyText: {textAlign: 'center', color: colors.onSurfaceVariant},
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingLeft: 12,
    borderRadius: CORNER,
    backgroundColor: colors.peg,
  },
  noticeText: {flex: 1, color: colors.onPeg},
  photo: {
    borderRadius: CORNER,
    backgroundColor: colors.peg,
    ...centred,
  },
}));

import {CORNER, centred, themedStyles} from '../../../theme';

export const useKeypadStyles = themedStyles(colors => ({
  pad: {
    gap: 8,
    padding: 12,
    borderRadius: CORNER,
    backgroundColor: colors.wood,
  },
  row: {flexDirection: 'row', justifyContent: 'center', gap: 8},
  slot: {
    ...centred,
    width: 56,
    height: 64,
    borderRadius: CORNER,
    borderBottomWidth: 4,
    borderColor: colors.woodRaised,
    backgroundColor: colors.woodRaised,
  },
  nextSlot: {borderColor: colors.brass},
  dot: {width: 16, height: 16, backgroundColor: colors.onWood},
  countdown: {...centred, flexDirection: 'row', gap: 12, height: 64},
  message: {...centred, minHeight: 48},
  prompt: {color: colors.onWoodMuted, textAlign: 'center'},
  problem: {color: colors.brass, fontWeight: '700', textAlign: 'center'},
  key: {
    ...centred,
    flex: 1,
    borderRadius: CORNER,
    backgroundColor: colors.peg,
  },
  plainKey: {backgroundColor: colors.woodRaised},
  gap: {flex: 1},
  off: {opacity: 0.35},
}));

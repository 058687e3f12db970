import {CORNER, themedStyles} from '../../../../theme';
import {cropped} from '../../styles/cropped';

export const useBannerStyles = themedStyles(colors => ({
  banner: {flexGrow: 1, borderRadius: CORNER},
  turn: {
    justifyContent: 'space-between',
    gap: 4,
    padding: 5,
    paddingHorizontal: 8,
    borderWidth: 2,
    borderColor: colors.wood,
    backgroundColor: colors.brass,
  },
  resting: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    backgroundColor: colors.wood,
  },
  restingWords: {flex: 1, gap: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  headline: {flex: 1, minWidth: 0},
  headlineWords: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
  line: {flexShrink: 1, fontSize: 14},
  wideLine: {fontSize: 22},
  last: {fontSize: 13, color: colors.onWoodMuted},
  wideLast: {fontSize: 18},
  countdown: {minWidth: 48, textAlign: 'center'},
  wideCountdown: {minWidth: 140, ...cropped(72, 64), textAlign: 'center'},
  keys: {flexDirection: 'row', gap: 4},
  narrowKey: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 4},
  start: {maxWidth: 96},
  wideStart: {width: 140, minHeight: 52},
}));

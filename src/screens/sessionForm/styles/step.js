import {themedStyles} from '../../../theme';

export const useStepStyles = themedStyles(colors => ({
  progress: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 16,
    paddingBottom: 8,
    backgroundColor: colors.wood,
  },
  notch: {flex: 1, height: 6, backgroundColor: colors.woodRaised},
  reached: {backgroundColor: colors.brass},
  option: {paddingVertical: 6, borderWidth: 2, borderColor: colors.surface},
  chosenOption: {borderColor: colors.primary},
}));

import {CORNER, TOUCH, centred, themedStyles} from '../../../theme';

const cell = {
  minHeight: TOUCH,
  ...centred,
  borderRadius: CORNER,
};

export const useWhenStyles = themedStyles(colors => ({
  time: {flex: 1, alignItems: 'center', gap: 0, paddingVertical: 8},
  timeLabel: {color: colors.onFeltMuted},
  keys: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  // Six to a row.
  key: {
    ...cell,
    flexGrow: 1,
    flexBasis: '14.5%',
    backgroundColor: colors.surfaceVariant,
  },
  calendar: {gap: 0, padding: 2},
  week: {flexDirection: 'row'},
  day: {...cell, flex: 1, borderWidth: 2, borderColor: colors.surface},
  today: {borderColor: colors.primary},
  repeated: {backgroundColor: colors.primaryContainer},
  chosen: {backgroundColor: colors.primary},
}));

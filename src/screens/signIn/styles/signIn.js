import {themedStyles} from '../../../theme';

export const useSignInStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.wood},
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    padding: 16,
    gap: 24,
  },
  masthead: {alignItems: 'center', gap: 8},
  logo: {width: 96, height: 96},
  tagline: {color: colors.onWoodMuted, textAlign: 'center'},
  sports: {
    flexDirection: 'row',
    gap: 8,
    marginTop: 8,
    padding: 8,
    borderWidth: 3,
    borderColor: colors.onFelt,
    backgroundColor: colors.felt,
  },
  form: {padding: 16, gap: 12},
}));

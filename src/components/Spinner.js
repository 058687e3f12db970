import {ActivityIndicator} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useColors} from '../theme';
import {controlStyles} from './styles/controls';

export default function Spinner({color}) {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={color ?? colors.primary}
      style={controlStyles.spinner}
    />
  );
}

import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import PixelText from '../../../components/PixelText';
import {useColors} from '../../../theme';
import {useSessionStyles} from '../styles/session';

export default function Code({code}) {
  const {t} = useTranslation();
  const styles = useSessionStyles();
  const colors = useColors();
  return (
    <View style={styles.code}>
      <Text variant="titleMedium" style={styles.codeLabel}>
        {t('session.code')}
      </Text>
      <PixelText
        aria-label={[...code].join(' ')}
        size={48}
        color={colors.brass}
        style={styles.digits}>
        {code}
      </PixelText>
    </View>
  );
}

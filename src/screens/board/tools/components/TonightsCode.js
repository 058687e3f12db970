import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import Panel from '../../../../components/Panel';
import PixelText from '../../../../components/PixelText';
import {useBoard} from '../../../../sync';
import {useColors} from '../../../../theme';
import {useToolStyles} from '../styles/tools';

export default function TonightsCode() {
  const {t} = useTranslation();
  const styles = useToolStyles();
  const colors = useColors();
  const code = useBoard(board => board.checkInCode);
  return (
    <Panel felt accessible style={styles.code}>
      <Text variant="titleMedium" style={styles.codeLabel}>
        {t('desk.tools.code')}
      </Text>
      <PixelText size={56} color={colors.brass} style={styles.digits}>
        {code}
      </PixelText>
    </Panel>
  );
}

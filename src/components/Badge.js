import {Text} from 'react-native-paper';
import {usePanelStyles} from './styles/panels';

// tone is 'plain', 'good', 'live' or 'bad'.
export default function Badge({tone = 'plain', label, style}) {
  const styles = usePanelStyles();
  return (
    <Text variant="labelMedium" style={[styles.badge, styles[tone], style]}>
      {label}
    </Text>
  );
}

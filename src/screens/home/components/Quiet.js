import {View} from 'react-native';
import {Icon} from 'react-native-paper';
import Note from '../../../components/Note';
import {layout} from '../../../components/styles/layout';
import {useColors} from '../../../theme';
import {useHomeStyles} from '../styles/home';

// A section with nothing in it, in one line.
export default function Quiet({icon, text}) {
  const styles = useHomeStyles();
  const colors = useColors();
  return (
    <View style={styles.quiet}>
      <Icon source={icon} size={24} color={colors.onSurfaceVariant} />
      <Note style={layout.grow}>{text}</Note>
    </View>
  );
}

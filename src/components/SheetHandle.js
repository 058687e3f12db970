import {View} from 'react-native';
import {useOverlayStyles} from './styles/overlay';

export default function SheetHandle() {
  const styles = useOverlayStyles();
  return <View style={styles.handle} />;
}

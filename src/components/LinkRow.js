import {View} from 'react-native';
import {Icon} from 'react-native-paper';
import {useColors} from '../theme';
import Row from './Row';
import Tap from './Tap';

// A Row that leads somewhere, and shows it with an arrow.
export default function LinkRow({onPress, ...row}) {
  const colors = useColors();
  const arrow = (
    <View aria-hidden>
      <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />
    </View>
  );
  return (
    <Tap
      label={[row.title, row.detail].filter(Boolean).join(', ')}
      onPress={onPress}>
      <Row {...row} end={arrow} />
    </Tap>
  );
}

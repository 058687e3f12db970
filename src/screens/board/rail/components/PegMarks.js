import {Text, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {usePegStyles} from '../styles/peg';

// Every mark's icon, and the first one's words. When `cramped`, those words need their icon's room.
export default function PegMarks({marks, color, cramped}) {
  const styles = usePegStyles();
  const [first, ...others] = marks;
  const iconOf = ({icon}) => (
    <Icon key={icon} source={icon} size={12} color={color} />
  );
  return (
    <View style={styles.marks}>
      {!cramped && iconOf(first)}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.mark, {color}]}>
        {first.text}
      </Text>
      {others.map(iconOf)}
    </View>
  );
}

import {Text, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {usePegStyles} from '../styles/peg';

// Every mark's icon, and the first one's words.
export default function PegMarks({marks, color}) {
  const styles = usePegStyles();
  const [first, ...others] = marks;
  const iconOf = ({icon}) => (
    <Icon key={icon} source={icon} size={12} color={color} />
  );
  return (
    <View style={styles.marks}>
      {iconOf(first)}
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

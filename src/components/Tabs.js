import {View} from 'react-native';
import {Text} from 'react-native-paper';
import {useChoiceStyles} from './styles/choices';
import Tap from './Tap';

export default function Tabs({options, value, onChange}) {
  const styles = useChoiceStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => (
        <Tap
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          style={[styles.tab, option.value === value && styles.chosenTab]}
          onPress={() => onChange(option.value)}>
          <Text
            variant="titleSmall"
            style={
              option.value === value ? styles.chosenTabText : styles.tabText
            }>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

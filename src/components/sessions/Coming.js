import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import Note from '../Note';
import {useCardStyles} from './styles/card';

const PEGS = 3;

// Who is coming, as a short rail of first names.
export default function Coming({session: {coming, attendeeCount}}) {
  const {t} = useTranslation();
  const styles = useCardStyles();
  const names = coming.slice(0, PEGS);
  return (
    <View style={styles.coming}>
      {names.map((name, index) => (
        <Text
          key={index}
          variant="labelMedium"
          numberOfLines={1}
          style={styles.peg}>
          {name ? name.split(' ')[0] : t('common.formerPlayer')}
        </Text>
      ))}
      {attendeeCount > names.length && (
        <Note variant="labelLarge">+{attendeeCount - names.length}</Note>
      )}
    </View>
  );
}

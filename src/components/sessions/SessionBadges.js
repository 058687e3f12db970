import {View} from 'react-native';
import Badge from '../Badge';
import {badgesOf} from './badgesOf';
import {useCardStyles} from './styles/card';

export default function SessionBadges({session}) {
  const styles = useCardStyles();
  return (
    <View style={styles.badges}>
      {badgesOf(session).map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

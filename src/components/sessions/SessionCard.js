import {memo} from 'react';
import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Text} from 'react-native-paper';
import Note from '../Note';
import PixelText from '../PixelText';
import SportArt from '../SportArt';
import Tap from '../Tap';
import {badgesOf} from './badgesOf';
import FollowAction from './FollowAction';
import SessionBadges from './SessionBadges';
import {
  comingText,
  gameText,
  joined,
  levelText,
  titleOf,
  whenText,
  whereText,
} from './sessionText';
import {isShutOut} from './standing';
import {useCardStyles} from './styles/card';

function SessionCard({session}) {
  const navigation = useNavigation();
  const styles = useCardStyles();
  const [title, when, where, coming] = [
    titleOf,
    whenText,
    whereText,
    comingText,
  ].map(text => text(session));
  const game = joined(gameText(session), levelText(session));
  const badges = badgesOf(session).map(badge => badge.label);
  return (
    <View style={styles.card}>
      <Tap
        label={[title, when, where, game, ...badges, coming]
          .filter(Boolean)
          .join(', ')}
        style={styles.face}
        onPress={() => navigation.navigate('Session', {sessionId: session.id})}>
        <View
          style={[styles.art, session.status === 'finished' && styles.spent]}>
          <SportArt sport={session.sport} size={48} />
        </View>
        <View style={styles.body}>
          <PixelText size={24}>{when}</PixelText>
          <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {where ? <Note numberOfLines={2}>{where}</Note> : null}
          <Note>{game}</Note>
          <SessionBadges session={session} />
          {coming ? (
            <Text variant="bodyMedium" numberOfLines={2} style={styles.coming}>
              {coming}
            </Text>
          ) : null}
        </View>
      </Tap>
      {isShutOut(session) && session.myRole === 'player' && (
        <FollowAction kind="text" session={session} style={styles.follow} />
      )}
    </View>
  );
}

export default memo(SessionCard);

import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Action from '../../../components/Action';
import Note from '../../../components/Note';
import BoardAction from '../../../components/sessions/BoardAction';
import CheckInAction from '../../../components/sessions/CheckInAction';
import FollowAction from '../../../components/sessions/FollowAction';
import {isGoing, isShutOut} from '../../../components/sessions/standing';
import useCheckInWait from '../../../components/sessions/useCheckInWait';
import {layout} from '../../../components/styles/layout';
import {useSessionStyles} from '../styles/session';
import JoinAction from './JoinAction';

export default function MainActions({session}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useSessionStyles();
  const wait = useCheckInWait(session);
  const {id: sessionId, myState, following} = session;
  const organiser = session.myRole !== 'player';
  const note = text => <Note style={layout.centredText}>{text}</Note>;

  if (session.status === 'finished') {
    return (
      <Action
        label={t('session.seeResults')}
        onPress={() => navigation.navigate('History', {sessionId})}
      />
    );
  }
  if (myState === 'joined') {
    return (
      <>
        {wait && note(wait)}
        <View style={styles.pair}>
          <JoinAction kind="plain" session={session} />
          <CheckInAction
            sessionId={sessionId}
            disabled={Boolean(wait)}
            style={styles.mainOfPair}
          />
        </View>
      </>
    );
  }
  if (isGoing(session) || organiser) {
    return (
      <View style={styles.pair}>
        {!isShutOut(session) && <JoinAction kind="plain" session={session} />}
        <BoardAction sessionId={sessionId} style={styles.mainOfPair} />
      </View>
    );
  }
  if (isShutOut(session)) {
    const why = t(session.closed ? 'session.isClosed' : 'session.isFull');
    return (
      <>
        {note(
          `${why} ${t(following ? 'session.willHear' : 'session.followToHear')}`,
        )}
        <FollowAction session={session} />
      </>
    );
  }
  return (
    <View style={styles.pair}>
      {following && <FollowAction session={session} icon={undefined} />}
      <JoinAction session={session} style={styles.mainOfPair} />
    </View>
  );
}

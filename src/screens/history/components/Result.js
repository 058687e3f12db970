import {View} from 'react-native';
import {gameText, namesIn} from '../../../components/score/sides';
import {useHistoryStyles} from '../styles/history';
import SideLine from './SideLine';

// The two sides of a game, or of a result that is still to be settled.
export default function Result({board, result}) {
  const styles = useHistoryStyles();
  const names = namesIn(board, result);
  return (
    <View
      accessible
      role="group"
      aria-label={gameText(board, result)}
      style={styles.result}>
      <SideLine side="A" names={names.A} result={result} />
      <SideLine side="B" names={names.B} result={result} />
    </View>
  );
}

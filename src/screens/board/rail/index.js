import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Pegs from './components/Pegs';
import RailHead from './components/RailHead';
import {useRailStyles} from './styles/rail';

const RAISED = 2.2;

export default function Rail({arrangement}) {
  const {t} = useTranslation();
  const styles = useRailStyles();
  const [raised, setRaised] = useState(false);
  const {atSide, tablet, railWidth, footHeight} = arrangement;
  return (
    <View
      testID="rail"
      role="region"
      aria-label={t('board.queue')}
      style={[styles.rail, {width: railWidth}]}>
      <RailHead
        withUndo={!atSide && !tablet}
        large={tablet}
        raised={raised}
        onRaise={atSide ? undefined : () => setRaised(!raised)}
      />
      <ScrollView
        style={atSide ? null : {height: footHeight * (raised ? RAISED : 1)}}>
        <Pegs arrangement={arrangement} />
      </ScrollView>
    </View>
  );
}

import {Text, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Tap from '../../../../components/Tap';
import {usePegStyles} from '../styles/peg';

// The peg's place, lit inside the pick window. While a tap on the name picks,
// the knob opens the peg's menu.
export default function PegKnob({id, label, place, side, inWindow, onMenu}) {
  const {t} = useTranslation();
  const styles = usePegStyles();
  const style = [styles.knob, inWindow && styles.litKnob];
  const number = (
    <Text
      allowFontScaling={false}
      style={[styles.place, inWindow && styles.litPlace]}>
      {side ?? place ?? '–'}
    </Text>
  );
  if (!onMenu) {
    return <View style={style}>{number}</View>;
  }
  return (
    <Tap
      label={t('board.peg.menuOf', {name: label, place})}
      style={style}
      onPress={() => onMenu(id)}>
      {number}
      <Text allowFontScaling={false} style={styles.dots}>
        •••
      </Text>
    </Tap>
  );
}

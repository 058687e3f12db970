import {memo} from 'react';
import {View} from 'react-native';
import {KNOB, usePegStyles} from '../styles/peg';
import PegKnob from './PegKnob';
import PegPlate from './PegPlate';

// Two parts, so that when the queue moves up only the numbers are drawn again.
function Peg({place, side, inWindow, width, height, ...plate}) {
  const styles = usePegStyles();
  return (
    <View role="listitem" style={[styles.peg, {width, height}]}>
      <PegKnob
        id={plate.id}
        label={plate.label}
        place={place}
        side={side}
        inWindow={inWindow}
        picks={plate.picks}
        onMenu={plate.onMenu}
      />
      <PegPlate {...plate} width={width - KNOB} height={height} />
    </View>
  );
}

export default memo(Peg);

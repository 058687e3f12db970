import {memo} from 'react';
import {View} from 'react-native';
import {useBoard} from '../../../../sync';
import {MARKINGS} from '../markings';
import {useLineStyles} from '../styles/lines';

const percent = share => `${share * 100}%`;

function stroke([at, from, to], vertical, thickness) {
  const [place, start, length] = [at, from, to - from].map(percent);
  const inset = -thickness / 2;
  return vertical
    ? {
        left: place,
        top: start,
        height: length,
        width: thickness,
        marginLeft: inset,
      }
    : {
        top: place,
        left: start,
        width: length,
        height: thickness,
        marginTop: inset,
      };
}

function Lines({lying, faint, bold}) {
  const styles = useLineStyles();
  const {across, along, net} = MARKINGS[useBoard(board => board.sport)];
  const thickness = bold ? 2 : 1;
  const strokes = [
    ...across.map(line => stroke(line, lying, thickness)),
    ...along.map(line => stroke(line, !lying, thickness)),
    ...(net ? [stroke([0.5, -0.025, 1.025], lying, thickness + 2)] : []),
  ];
  return (
    <View
      style={[
        styles.boundary,
        {borderWidth: thickness + 1},
        faint && styles.faint,
      ]}>
      {strokes.map((place, index) => (
        <View key={index} style={[styles.line, place]} />
      ))}
    </View>
  );
}

export default memo(Lines);

import {StyleSheet} from 'react-native';

export const layout = StyleSheet.create({
  stack: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  grow: {flex: 1, minWidth: 0},
  centredText: {textAlign: 'center'},
});

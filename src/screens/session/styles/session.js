import {StyleSheet} from 'react-native';

export const sessionStyles = StyleSheet.create({
  mainOfPair: {flexGrow: 1},
});

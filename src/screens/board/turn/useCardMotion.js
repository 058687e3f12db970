import {useEffect} from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {boardNow} from '../../../sync';

// Styles that drop the card in, and drain its bar until it closes by itself.
export default function useCardMotion(until) {
  const arrived = useSharedValue(0);
  const left = useSharedValue(1);

  useEffect(() => {
    arrived.value = withSpring(1, {duration: 450, dampingRatio: 0.55});
    // The bar tells the time, so it runs even where motion is reduced.
    left.value = withTiming(0, {
      duration: until - boardNow(),
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  }, [arrived, left, until]);

  const drop = useAnimatedStyle(() => ({
    transform: [{translateY: (arrived.value - 1) * 48}],
  }));
  const drain = useAnimatedStyle(() => ({transform: [{scaleX: left.value}]}));
  return {drop, drain};
}

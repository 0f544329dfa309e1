import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { TRANSITION_DURATION_MS } from '../constants/theme';
import { useReducedMotion } from '../contexts/ReducedMotionContext';

/** Returns an Animated.Value that starts at `initialValue` and moves to each new `targetValue`. */
export function useAnimatedTransition(targetValue, initialValue = targetValue) {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [isMotionReduced, targetValue, value]);

  return value;
}

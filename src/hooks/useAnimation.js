import { useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useAccessibility } from '../store/accessibility';
import { IS_BROWSER } from '../utils/platform';

/** Eases an animated value to `toValue`, or jumps there when the system asks for less motion. */
export function animate(value, toValue, { duration = 200, native = true, onEnd } = {}) {
  const animation = Animated.timing(value, {
    toValue,
    duration: useAccessibility.getState().reducesMotion ? 0 : duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: native && !IS_BROWSER,
  });
  animation.start(onEnd);
  return animation.stop;
}

export function useAnimatedValue(initial) {
  return useState(() => new Animated.Value(initial))[0];
}

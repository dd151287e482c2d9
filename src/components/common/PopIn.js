import { useEffect } from 'react';
import { Animated, View } from 'react-native';
import { animate, useAnimatedValue } from '../../hooks/useAnimation';

export default function PopIn(props) {
  const scale = useAnimatedValue(0.5);
  useEffect(() => animate(scale, 1), [scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <View {...props} />
    </Animated.View>
  );
}

import { useEffect } from 'react';
import { Animated, View } from 'react-native';
import { animate, useAnimatedValue } from '../../hooks/useAnimation';
import Icon from './Icon';

const ANGLES = Array.from({ length: 10 }, (_, index) => `${index * 36}deg`);

/** One burst from the centre of its parent, played when it is mounted. Give it a new `key` to play it again. */
export default function Sparks({ reach = 84 }) {
  const progress = useAnimatedValue(0);
  useEffect(() => animate(progress, 1, { duration: 1100 }), [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-0.4 * reach, -reach] });
  const opacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {ANGLES.map((rotate) => (
        <Animated.View
          key={rotate}
          style={{ position: 'absolute', opacity, transform: [{ rotate }, { translateY }] }}
        >
          <Icon name="sparkles" size={14} tone="glow" />
        </Animated.View>
      ))}
    </View>
  );
}

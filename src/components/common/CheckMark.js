import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { animate, useAnimatedValue } from '../../hooks/useAnimation';
import Icon from './Icon';

function Tick({ popsIn }) {
  const scale = useAnimatedValue(popsIn ? 0.5 : 1);
  useEffect(() => (popsIn ? animate(scale, 1) : undefined), [popsIn, scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <View className="h-6 w-6 items-center justify-center rounded-full bg-good">
        <Icon name="checkmark" size={16} tone="surface" />
      </View>
    </Animated.View>
  );
}

/** The tick pops in when it is made, but not when an already ticked row appears. */
export default function CheckMark({ isChecked }) {
  const [wasUnchecked, setWasUnchecked] = useState(!isChecked);
  if (!isChecked && !wasUnchecked) setWasUnchecked(true);
  return isChecked ? (
    <Tick popsIn={wasUnchecked} />
  ) : (
    <View className="h-6 w-6 rounded-full border-2 border-edge" />
  );
}

import { useState } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { animate, useAnimatedValue } from '../../hooks/useAnimation';
import { isCovered, useOverlays } from '../../store/overlays';
import { sidewaysPan } from './gestures';
import Icon from './Icon';

const DELETE_DISTANCE = 90;
const OFF_SCREEN = 500;

// The finger that held a row to open its options is still down, and may slide on.
const isUnderSheet = () => isCovered(useOverlays.getState());

/** A row that a swipe to either side deletes. It slides back unless `onDelete` resolves to true. */
export default function SwipeToDelete({ icon, onDelete, children }) {
  const shift = useAnimatedValue(0);
  const [isMoved, setIsMoved] = useState(false);

  async function release({ translationX }, wasReleased) {
    if (wasReleased && !isUnderSheet() && Math.abs(translationX) > DELETE_DISTANCE) {
      animate(shift, Math.sign(translationX) * OFF_SCREEN);
      if (await onDelete()) return;
    }
    animate(shift, 0, { onEnd: () => setIsMoved(false) });
  }

  function follow({ translationX }) {
    if (isUnderSheet()) return;
    setIsMoved(true);
    shift.setValue(translationX);
  }

  return (
    <GestureDetector gesture={sidewaysPan().onUpdate(follow).onEnd(release)} touchAction="pan-y">
      <View collapsable={false}>
        {isMoved && (
          <View className="absolute inset-0 flex-row items-center justify-between bg-danger px-5">
            <Icon name={icon} tone="surface" />
            <Icon name={icon} tone="surface" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: shift }] }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

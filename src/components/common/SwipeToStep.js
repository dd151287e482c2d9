import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { sidewaysPan } from './gestures';

const STEP_DISTANCE = 40;

/** Calls `onStep(1)` for a swipe to the left, and `onStep(-1)` for one to the right. */
export default function SwipeToStep({ onStep, ...props }) {
  const pan = sidewaysPan().onEnd(({ translationX }, wasReleased) => {
    if (wasReleased && Math.abs(translationX) > STEP_DISTANCE) onStep(translationX < 0 ? 1 : -1);
  });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}

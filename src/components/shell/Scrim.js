import { View } from 'react-native';
import { isGestureUnderWay } from '../common/gestureGuard';

/** Dims the screen. Tapping it is a shortcut for a button in the dialog, so it takes no focus. */
export default function Scrim({ onPress }) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => !isGestureUnderWay()}
      onResponderRelease={onPress}
      className="absolute inset-0 bg-scrim"
    />
  );
}

import { View } from 'react-native';

/** Dims the screen. Tapping it is a shortcut for a button in the dialog, so it takes no focus. */
export default function Scrim({ onPress }) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      className="absolute inset-0 bg-scrim"
    />
  );
}

import { View } from 'react-native';
import { useArrival } from '../../store/arrival';

// In a browser, a press would take the focus from the field that has just been given it.
const keepFocus = (event) => event.preventDefault();

/** Covers its parent while a layer arrives. */
export default function ArrivalShield() {
  const isArriving = useArrival(({ timer }) => timer !== null);
  return (
    isArriving && (
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onMouseDown={keepFocus}
        className="absolute inset-0"
      />
    )
  );
}

import { View } from 'react-native';
import { noteTouch, useArrival } from '../../store/arrival';

// In a browser, a press would take the focus from the field that has just been given it.
const keepFocus = (event) => event.preventDefault();

/** Fills the window, and keeps touches from what is arriving in it. */
export default function ArrivalShield({ className = '', children }) {
  const closedArea = useArrival((arrival) => arrival.closedArea);
  return (
    <View
      onStartShouldSetResponderCapture={({ nativeEvent }) => noteTouch(nativeEvent)}
      className={`flex-1 overflow-hidden ${className}`}
    >
      {children}
      {closedArea && (
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onMouseDown={keepFocus}
          className="absolute"
          style={closedArea}
        />
      )}
    </View>
  );
}

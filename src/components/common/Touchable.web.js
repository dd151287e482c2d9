// In a browser Pressable redraws on hover, focus, press and release, all of which CSS shows by itself,
// and it answers the space bar only for buttons.
import { View } from 'react-native';
import { dropClosingClick } from './gestures';

const HOLD_MS = 500;
const STILL_DISTANCE = 10;

function awaitHold(start, onHold) {
  const watching = new AbortController();
  const watch = (type, listener) =>
    window.addEventListener(type, listener, { capture: true, signal: watching.signal });

  let wasHeld = false;
  const timer = setTimeout(() => {
    wasHeld = true;
    onHold();
  }, HOLD_MS);

  function end() {
    clearTimeout(timer);
    watching.abort();
    if (wasHeld) dropClosingClick();
  }

  watch('pointermove', ({ pageX, pageY }) => {
    if (Math.hypot(pageX - start.pageX, pageY - start.pageY) > STILL_DISTANCE) clearTimeout(timer);
  });
  watch('contextmenu', (event) => event.preventDefault());
  watch('pointerup', end);
  watch('pointercancel', end);
}

export default function Touchable({
  role = 'button',
  label,
  disabled,
  onPress,
  onLongPress,
  className = '',
  ...props
}) {
  function press(event) {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  function pressByKey(event) {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    if (!event.repeat) press(event);
  }

  return (
    <View
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onClick={press}
      onKeyDown={pressByKey}
      onPointerDown={onLongPress && ((event) => event.button === 0 && awaitHold(event, onLongPress))}
      className={`cursor-pointer touch-manipulation select-none active:opacity-60 ${className}`}
      {...props}
    />
  );
}

// In a browser Pressable redraws on hover, focus, press and release, all of which CSS shows by itself,
// and it answers the space bar only for buttons.
import { View } from 'react-native';
import { awaitHold, endsDrag, watchPointer } from './browserPointer';

watchPointer();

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
    if (!disabled && !endsDrag(event)) onPress();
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
      onPointerDown={onLongPress && (({ button }) => button === 0 && awaitHold(onLongPress))}
      className={`touch-manipulation select-none ${disabled ? '' : 'cursor-pointer active:opacity-60'} ${className}`}
      {...props}
    />
  );
}

import { Pressable } from 'react-native';

/** Everything that can be pressed. `label` is the name that a screen reader says. */
export default function Touchable({ role = 'button', label, onPress, className = '', ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  );
}

import { Pressable } from 'react-native';

// On the web, Pressable answers the space bar only for buttons.
const SPACE_BAR_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Everything that can be pressed. `label` is the name that a screen reader says. */
export default function Touchable({ role = 'button', label, onPress, className = '', ...props }) {
  function pressOnSpaceBar(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onKeyDown={SPACE_BAR_ROLES.includes(role) ? pressOnSpaceBar : undefined}
      className={`select-none active:opacity-60 ${className}`}
      {...props}
    />
  );
}

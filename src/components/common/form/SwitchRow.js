import { View } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** The whole row is the switch, which gives it a thumb-sized target on every platform. */
export default function SwitchRow({ label, icon, hint, value, onChange, disabled = false }) {
  return (
    <View>
      <Touchable
        role="switch"
        label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className={`min-h-11 flex-row items-center gap-3 ${disabled ? 'opacity-50' : ''}`}
      >
        {icon && <Icon name={icon} size={20} tone="accent" />}
        <Text variant="input" className="flex-1">
          {label}
        </Text>
        <View
          className={`h-8 w-13 rounded-full p-1 ${value ? 'items-end bg-accent' : 'items-start bg-edge'}`}
        >
          <View className="h-6 w-6 rounded-full bg-surface" />
        </View>
      </Touchable>
      {hint && (
        <Text variant="note" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

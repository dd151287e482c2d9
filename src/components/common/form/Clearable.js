import { View } from 'react-native';
import IconButton from '../IconButton';

/** Puts a button at the end of an optional date or time, while it has a value and a `clearLabel`. */
export default function Clearable({ clearLabel, value, onChange, children }) {
  return (
    <View className="justify-center">
      {children}
      {Boolean(clearLabel && value) && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={clearLabel}
          onPress={() => onChange('')}
          className="absolute right-0.5 bg-surface"
        />
      )}
    </View>
  );
}

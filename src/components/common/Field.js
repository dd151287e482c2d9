import { View } from 'react-native';
import Text from './Text';

export const inputFrame = (error) =>
  `min-h-14 rounded-field border bg-surface px-4 ${error ? 'border-danger' : 'border-edge'}`;

/** A label above a control, and its error or hint below. */
export default function Field({ label, error, hint, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text role="alert" aria-live="assertive" tone="danger">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="note" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

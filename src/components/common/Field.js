import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Text from './Text';

export const inputFrame = (error) =>
  `min-h-14 rounded-field border bg-surface px-4 ${error ? 'border-danger' : 'border-edge'}`;

/** A label above a control, and its error or hint below. */
export default function Field({ label, error, hint, focusRequest, className = '', children }) {
  const errorText = useRef(null);

  // A browser scrolls to the focused control but not to the error under it; phones leave room through FormBody.
  useEffect(() => {
    if (focusRequest) errorText.current?.scrollIntoView?.({ block: 'nearest' });
  }, [focusRequest]);

  return (
    <View className={`gap-1.5 ${className}`}>
      {label && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text ref={errorText} role="alert" aria-live="assertive" tone="danger">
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

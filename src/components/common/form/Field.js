import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Text from '../Text';
import { RevealContext } from './FormBody';

export const inputFrame = (error, isCompact) =>
  `rounded-field border bg-surface ${isCompact ? 'min-h-11 px-2' : 'min-h-14 px-4'} ${error ? 'border-danger' : 'border-edge'}`;

/** A label above a control, and its error or hint below. A `focusRequest` brings an error to notice. */
export default function Field({ label, error, hint, focusRequest, className = '', children }) {
  const frame = useRef(null);
  const reveal = use(RevealContext);

  useEffect(() => {
    if (!focusRequest || !error) return;
    reveal?.(frame.current);
    AccessibilityInfo.announceForAccessibility(error);
  }, [focusRequest, error, reveal]);

  return (
    <View ref={frame} className={`gap-1.5 ${className}`}>
      {label && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text role="alert" tone="danger">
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

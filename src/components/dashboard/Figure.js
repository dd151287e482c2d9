import { View } from 'react-native';
import Text from '../common/Text';

/** A labelled number, read aloud as one phrase. */
export default function Figure({ label, value, note, variant = 'item', isOnLeadCard = false, className }) {
  const quiet = isOnLeadCard ? 'haze' : 'muted';
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, note].filter(Boolean).join(', ')}
      className={className}
    >
      <Text variant="label" tone={quiet}>
        {label}
      </Text>
      <Text variant={variant} tone={isOnLeadCard ? 'white' : 'body'}>
        {value}
      </Text>
      {note && (
        <Text variant="note" tone={quiet}>
          {note}
        </Text>
      )}
    </View>
  );
}

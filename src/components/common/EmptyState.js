import { View } from 'react-native';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

/** What stands in for missing content, with at most one `action`: { label, onPress }. */
export default function EmptyState({ icon, text, action }) {
  return (
    <View className="items-center gap-3 px-4 py-6">
      <IconDisc icon={icon} />
      <Text variant="input" tone="muted" className="text-center">
        {text}
      </Text>
      {action && <Button kind="soft" title={action.label} onPress={action.onPress} />}
    </View>
  );
}

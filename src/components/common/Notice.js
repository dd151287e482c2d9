import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

/** Something that needs attention, and at most one `action`: { label, onPress }. */
export default function Notice({ icon, title, text, action, onDismiss }) {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-2.5 rounded-card bg-warm-tint py-1 pl-4 pr-2">
      <Icon name={icon} size={18} tone="warm" />
      <View className="min-h-10 flex-1 justify-center py-1.5">
        {title && <Text variant="strong">{title}</Text>}
        <Text variant={title ? 'note' : 'copy'}>{text}</Text>
      </View>
      {action && <Button kind="text" title={action.label} onPress={action.onPress} className="max-w-32" />}
      {onDismiss && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.close')}
          onPress={onDismiss}
          className="-ml-3"
        />
      )}
    </View>
  );
}

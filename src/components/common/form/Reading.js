import { View } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';

/** What the app has made of a field's text, with the way to decline it. `children` go below. */
export default function Reading({ title, text, onDecline, children }) {
  const { t } = useLocale();
  return (
    <View className="rounded-field bg-accent-tint">
      <View className="flex-row items-center gap-2.5 pl-3">
        <Icon name="sparkles-outline" size={18} tone="accent" />
        <View aria-live="polite" className="flex-1 py-1.5">
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          {text && <Text variant="note">{text}</Text>}
        </View>
        <IconButton icon="close" tone="muted" label={t('common.keepAsText')} onPress={onDecline} />
      </View>
      {children}
    </View>
  );
}

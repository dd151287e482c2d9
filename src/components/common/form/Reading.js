import { ScrollView, View } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';

/** What the app has made of a field's text, with the way to decline it. `children` may accept it. */
export default function Reading({ title, text, onDecline, children }) {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-2.5 rounded-field bg-accent-tint pl-3">
      <Icon name="sparkles-outline" size={18} tone="accent" />
      <View aria-live="polite" className="flex-1 py-1.5">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <ScrollView nestedScrollEnabled className="max-h-24">
          <Text variant="note">{text}</Text>
        </ScrollView>
      </View>
      {children}
      <IconButton icon="close" tone="muted" label={t('common.keepAsText')} onPress={onDecline} />
    </View>
  );
}

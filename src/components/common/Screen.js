import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLocale from '../../hooks/useLocale';
import IconButton from './IconButton';
import Text from './Text';

function TabHeader({ title, actions }) {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-2 px-4 py-1.5">
      <Text variant="title" level={1} className="flex-1">
        {title}
      </Text>
      {actions}
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
        className="bg-surface"
      />
    </View>
  );
}

function InnerHeader({ title }) {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center py-2 pl-2 pr-13">
      <IconButton icon="chevron-back" tone="accent" label={t('common.back')} onPress={() => router.back()} />
      <Text variant="title" level={1} className="flex-1 text-center">
        {title}
      </Text>
    </View>
  );
}

/** The frame of every screen. One without a `title` has no header. A tab's `actions` go before Settings. */
export default function Screen({ title, isTab = false, actions, children }) {
  const insets = useSafeAreaInsets();
  const Header = isTab ? TabHeader : InnerHeader;
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      {title && <Header title={title} actions={actions} />}
      <View className="flex-1">{children}</View>
    </View>
  );
}

import { useWindowDimensions, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export const TAB_ICONS = {
  index: 'checkmark-circle',
  quests: 'trophy',
  dreams: 'sparkles',
  calendar: 'calendar',
  menu: 'restaurant',
  sport: 'barbell',
  dashboard: 'stats-chart',
};

// Below this, seven whole labels and seven 44-point targets cannot both fit.
const ROOMY_WIDTH = 360;

function Tab({ route: { key, name, params }, isActive, navigation }) {
  const { t } = useLocale();
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const title = t(`tabs.${name}`);
  const tone = isActive ? 'accent' : 'muted';

  // A tab keeps its date while another is open; a press on the open one returns to today, and to the top.
  function open() {
    navigation.emit({ type: 'tabPress', target: key });
    navigation.navigate(name, isActive ? {} : params);
  }

  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isActive}
      onPress={open}
      // Seven labels leave no room to grow; iOS enlarges the one that is held instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      className={`h-15.5 grow items-center justify-center gap-0.5 ${isNarrow ? 'min-w-9' : 'min-w-11'}`}
    >
      <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} tone={tone} />
      <Text variant="meta" tone={tone} allowFontScaling={false}>
        {title}
      </Text>
    </Touchable>
  );
}

// Tabs grow from their labels' widths, which equal shares of a 360-point screen would cut.
export default function TabBar({ state, navigation, insets }) {
  return (
    <View
      role="navigation"
      className="border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-row px-1">
        {state.routes.map((route, index) => (
          <Tab key={route.key} route={route} isActive={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import TabBar, { TAB_ICONS } from '../../src/components/shell/TabBar';
import useReminders from '../../src/hooks/useReminders';

export default function TabsLayout() {
  // The tabs stay mounted under every other screen, and by now a tapped reminder has somewhere to go.
  useReminders();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

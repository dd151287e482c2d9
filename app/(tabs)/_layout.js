import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { enableScreens } from 'react-native-screens';
import TabBar, { TAB_ICONS } from '../../src/components/shell/TabBar';
import useReminders from '../../src/hooks/useReminders';
import { startSafekeeping } from '../../src/services/backup/automatic';
import { startCalendarSync } from '../../src/services/calendar/sync';
import { IS_BROWSER } from '../../src/utils/platform';

// Hides the other tabs as on a phone; a browser would otherwise let them take the focus.
if (IS_BROWSER) enableScreens();

export default function TabsLayout() {
  // The tabs stay mounted under every other screen, and by now a tapped reminder has somewhere to go.
  useReminders();
  useEffect(() => startCalendarSync(), []);
  useEffect(() => startSafekeeping(), []);
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

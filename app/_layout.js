import '../global.css';
import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import StorageProblem from '../src/components/data/StorageProblem';
import AppFrame from '../src/components/shell/AppFrame';
import useColors from '../src/hooks/useColors';
import useStartup from '../src/hooks/useStartup';
import { awaitReplacement } from '../src/store/arrival';
import { usePreferences } from '../src/store/preferences';

preventAutoHideAsync();

// A screen that is opened by its address still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

const SCREENS = [
  '(tabs)',
  'settings/index',
  'task/form',
  'task/review',
  'task/upcoming',
  'quest/form',
  'dream/[id]',
  'dream/form',
  'event/form',
  'recipe/index',
  'recipe/form',
  'shopping/index',
  'workout/index',
  'workout/form',
  'food/form',
  'weight/index',
  'weight/form',
];

function Screens() {
  const isOnboarded = usePreferences((preferences) => preferences.onboarded);
  const { page } = useColors();
  return (
    <Stack
      screenListeners={{ blur: awaitReplacement, beforeRemove: awaitReplacement }}
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        // From iOS 26 a right swipe anywhere would go back, and compete with a row's own swipe.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: page },
      }}
    >
      <Stack.Protected guard={isOnboarded}>
        {SCREENS.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const status = useStartup();
  if (!status) return null;
  return (
    <AppFrame>
      {status.isReady ? <Screens /> : <StorageProblem problem={status.problem} onRetry={status.retry} />}
    </AppFrame>
  );
}

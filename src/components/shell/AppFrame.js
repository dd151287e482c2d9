import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import useLocale from '../../hooks/useLocale';
import { useOverlays } from '../../store/overlays';
import { IS_BROWSER } from '../../utils/platform';
import { KeyboardProvider } from '../common/keyboard';
import Confirmation from './Confirmation';
import Sheet from './Sheet';
import Toasts from './Toasts';

/** What surrounds every screen: a phone-wide column, with sheets, questions and toasts above it. */
export default function AppFrame({ children }) {
  const { language } = useLocale();
  const { sheet, question } = useOverlays();

  useEffect(() => {
    if (IS_BROWSER) document.documentElement.setAttribute('lang', language);
  }, [language]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <View className="flex-1 bg-page">
          <View className="w-full max-w-120 flex-1 self-center overflow-hidden">
            <View aria-hidden={Boolean(sheet || question)} collapsable={false} className="flex-1">
              {children}
              <Toasts />
            </View>
            {sheet && <Sheet {...sheet} isCovered={Boolean(question)} />}
            {question && <Confirmation key={question.title} {...question} />}
          </View>
        </View>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import useLocale from '../../hooks/useLocale';
import { useOverlays } from '../../store/overlays';
import { IS_BROWSER } from '../../utils/platform';
import { KeyboardProvider } from '../common/keyboard';
import ArrivalShield from './ArrivalShield';
import Question from './Question';
import Sheet from './Sheet';
import Toasts from './Toasts';

/** What surrounds every screen: a phone-wide column, with sheets, questions and toasts above it. */
export default function AppFrame({ children }) {
  const { language } = useLocale();
  const { sheets, question } = useOverlays();
  const topLayer = question ?? sheets.at(-1);

  useEffect(() => {
    if (IS_BROWSER) document.documentElement.setAttribute('lang', language);
  }, [language]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ArrivalShield className="bg-page">
          <View className="w-full max-w-120 flex-1 self-center overflow-hidden">
            <View aria-hidden={Boolean(topLayer)} collapsable={false} className="flex-1">
              {children}
              <Toasts />
            </View>
            {sheets.map((sheet, depth) => (
              <Sheet key={depth} {...sheet} isCovered={sheet !== topLayer} />
            ))}
            {question && <Question key={question.title} {...question} />}
          </View>
        </ArrivalShield>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

import { createContext, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../keyboard';

const FOOTER_CLEARANCE = 110;
const ROOM_ABOVE_FIELD = 100;

/** Lets a field ask its form to scroll to it. */
export const RevealContext = createContext(null);

/** Fields that scroll clear of the keyboard, and a `footer` that rides on top of it. */
export default function FormBody({ footer, children }) {
  const insets = useSafeAreaInsets();
  const scroller = useRef(null);
  const content = useRef(null);

  const reveal = (view) =>
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE_FIELD) }),
    );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} className="gap-4 px-4 pb-6">
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="flex-row gap-2 bg-page px-4 py-3">{footer}</View>
        </KeyboardStickyView>
      )}
    </>
  );
}

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';

// The footer's height, and two lines for the error under a field.
const FOOTER_CLEARANCE = 130;

/** Fields that scroll clear of the keyboard, and a `footer` that rides on top of it. */
export default function FormBody({ footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} keyboardShouldPersistTaps="handled">
        <View className="gap-5 px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View className="flex-row gap-2 bg-page px-4 py-3">{footer}</View>
      </KeyboardStickyView>
    </>
  );
}

import { ScrollView, View } from 'react-native';
import { IS_BROWSER } from '../../utils/platform';

/** Chips on one line, which scrolls sideways past a form's margins. */
export default function ChipRow({ ref, ...props }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      // A mouse has no other way to scroll it.
      showsHorizontalScrollIndicator={IS_BROWSER}
      className="-mx-4"
    >
      <View className="flex-row gap-2 px-4" {...props} />
    </ScrollView>
  );
}

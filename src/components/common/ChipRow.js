import { ScrollView, View } from 'react-native';

/** Chips on one line, which scrolls sideways past a form's margins. */
export default function ChipRow({ ref, ...props }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
    >
      <View className="flex-row gap-2 px-4" {...props} />
    </ScrollView>
  );
}

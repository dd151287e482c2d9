import { FlatList, View } from 'react-native';
import { IS_BROWSER } from '../../utils/platform';

// Or a browser lays out the page, and every row of a flex scroller, again when one word changes.
const SCROLLER = IS_BROWSER && { display: 'block', position: 'absolute', inset: 0, contain: 'strict' };

/** A virtualised list of cards, with room at its end for the add button and a toast. */
export default function List({ header, empty, ...props }) {
  return (
    <View className="flex-1">
      <FlatList
        style={SCROLLER}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerClassName="gap-2 px-4 pb-36"
        keyboardShouldPersistTaps="handled"
        initialNumToRender={10}
        windowSize={5}
        {...props}
      />
    </View>
  );
}

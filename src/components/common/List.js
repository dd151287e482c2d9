import { FlatList } from 'react-native';
import { IS_BROWSER } from '../../utils/platform';

// A browser lays out every row of a flex scroller again when one word changes.
const SCROLLER = IS_BROWSER ? { display: 'block' } : undefined;

/** A virtualised list of cards, with room at its end for the add button and a toast. */
export default function List({ header, empty, ...props }) {
  return (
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
  );
}

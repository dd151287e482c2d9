import { FlatList } from 'react-native';

/** A virtualised list of cards, with room at its end for the add button and a toast. */
export default function List({ header, empty, ...props }) {
  return (
    <FlatList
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

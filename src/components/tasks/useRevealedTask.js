import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

const HIGHLIGHT_MS = 3000;
const LAYOUT_MS = 100;

/** Scrolls to the task in `?task=`, which a tapped reminder sets, and highlights it for a moment. */
export default function useRevealedTask(tasks) {
  const { task: revealedId } = useLocalSearchParams();
  const navigation = useNavigation();
  const list = useRef(null);
  const wasOutOfReach = useRef(false);
  const index = revealedId ? tasks.findIndex(({ id }) => id === revealedId) : -1;

  useEffect(() => {
    if (index === -1) return;
    let timer = setTimeout(reveal, LAYOUT_MS);
    function reveal() {
      wasOutOfReach.current = false;
      list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      const finish = () => navigation.setParams({ task: undefined });
      timer = wasOutOfReach.current ? setTimeout(reveal, LAYOUT_MS) : setTimeout(finish, HIGHLIGHT_MS);
    }
    return () => clearTimeout(timer);
  }, [index, navigation]);

  // Rows differ in height, so a far one is reached by scrolling toward it until the list has measured it.
  function approach({ averageItemLength }) {
    wasOutOfReach.current = true;
    list.current.scrollToOffset({ offset: averageItemLength * index, animated: false });
  }

  return { revealedId, listProps: { ref: list, onScrollToIndexFailed: approach } };
}

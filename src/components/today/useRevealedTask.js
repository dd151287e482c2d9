import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

const HIGHLIGHT_MS = 3000;
const LAYOUT_MS = 50;
// Rows differ in height, so the list reaches one only by drawing all before it. Beyond this many it starts near it.
const MOST_TO_SCROLL_PAST = 40;
const ROWS_ABOVE = 4;

/**
 * Brings the task in `?task=` into view among a `day`'s `items`, and highlights it for a moment.
 * `hiddenCount` items are then left out at the top, until `showAll()`.
 */
export default function useRevealedTask(items, day) {
  const { task: revealedId } = useLocalSearchParams();
  const navigation = useNavigation();
  const list = useRef(null);
  const wasOutOfReach = useRef(false);
  const [cut, setCut] = useState({ count: 0 });

  const place = revealedId ? items.findIndex(({ id }) => id === revealedId) : -1;
  if (place !== -1 && cut.revealedId !== revealedId) {
    setCut({ revealedId, day, count: place > MOST_TO_SCROLL_PAST ? place - ROWS_ABOVE : 0 });
  } else if (cut.count > 0 && (cut.day !== day || cut.count >= items.length)) {
    setCut({ count: 0 });
  }
  const index = place - cut.count;

  useEffect(() => {
    if (index < 0) return;
    let timer = setTimeout(reveal, LAYOUT_MS);
    function reveal() {
      wasOutOfReach.current = false;
      list.current.scrollToIndex({ index, viewPosition: 0.75, animated: false });
      const finish = () => navigation.setParams({ task: undefined });
      timer = wasOutOfReach.current ? setTimeout(reveal, LAYOUT_MS) : setTimeout(finish, HIGHLIGHT_MS);
    }
    return () => clearTimeout(timer);
  }, [index, navigation]);

  function approach({ averageItemLength }) {
    wasOutOfReach.current = true;
    list.current.scrollToOffset({ offset: averageItemLength * index, animated: false });
  }

  function showAll() {
    navigation.setParams({ task: undefined });
    setCut({ revealedId, count: 0 });
  }

  const listProps = { ref: list, data: items.slice(cut.count), onScrollToIndexFailed: approach };
  return { revealedId, hiddenCount: cut.count, showAll, listProps };
}

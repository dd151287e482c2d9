import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { createStore } from 'zustand';
import { onChange } from '../store/changes';
import { keepUnchanged } from '../utils/keepUnchanged';

/**
 * A store of `{ data, hasFailed, retry }`: the result of a `defineQuery`, kept current while the screen is
 * visible. A list of queries gives their replies as one object, and each is read again only for its own topics.
 * `data` is undefined at first. When the arguments change it stays until the new result comes,
 * so a screen labels it from the data itself.
 */
export default function useLiveStore(query, ...args) {
  const [retries, setRetries] = useState(0);
  const retry = () => setRetries((count) => count + 1);
  const [store] = useState(() => createStore(() => ({ data: undefined, hasFailed: false, retry })));
  const request = JSON.stringify({ args, retries });

  useFocusEffect(
    useCallback(() => {
      const parts = [query].flat();
      const load = (part) => part(...JSON.parse(request).args);
      let latest = null;

      // A reply that a later write or other arguments have overtaken would flash a state that is gone.
      function show(replies) {
        latest = replies;
        Promise.all(replies).then(
          (values) => {
            if (replies !== latest) return;
            const data = Array.isArray(query) ? Object.assign({}, ...values) : values[0];
            store.setState((before) => keepUnchanged(before, { ...before, data, hasFailed: false }));
          },
          (error) => {
            console.error(error);
            if (replies === latest) store.setState({ data: undefined, hasFailed: true });
          },
        );
      }

      show(parts.map(load));
      const stop = onChange(
        parts.flatMap(({ topics }) => topics),
        (concerns) => show(parts.map((part, index) => (concerns(part.topics) ? load(part) : latest[index]))),
      );
      return () => {
        latest = null;
        stop();
      };
    }, [query, request, store]),
  );

  return store;
}

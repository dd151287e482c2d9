import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { onChange } from '../store/changes';
import { keepUnchanged } from '../utils/keepUnchanged';

/**
 * The result of a `defineQuery`, kept current while the screen is visible.
 * `data` is undefined at first. When the arguments change it stays until the new result comes,
 * so a screen labels it from the data itself.
 */
export default function useLiveQuery(query, ...args) {
  const [result, setResult] = useState({ data: undefined, hasFailed: false });
  const [retries, setRetries] = useState(0);
  const request = JSON.stringify({ args, retries });

  useFocusEffect(
    useCallback(() => {
      let latest = null;
      function load() {
        const reply = query(...JSON.parse(request).args);
        latest = reply;
        reply.then(
          (data) => {
            if (reply === latest) setResult((before) => keepUnchanged(before, { data, hasFailed: false }));
          },
          (error) => {
            console.error(error);
            if (reply === latest) setResult({ data: undefined, hasFailed: true });
          },
        );
      }
      load();
      const stop = onChange(query.topics, load);
      return () => {
        latest = null;
        stop();
      };
    }, [query, request]),
  );

  return { ...result, retry: () => setRetries(retries + 1) };
}

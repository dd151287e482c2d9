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
      let frame = null;
      function load() {
        frame = null;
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
      // Waiting for a frame lets a tick paint first, and a burst of writes share one read.
      const stop = onChange(query.topics, () => {
        frame = frame ?? requestAnimationFrame(load);
      });
      return () => {
        latest = null;
        cancelAnimationFrame(frame);
        stop();
      };
    }, [query, request]),
  );

  return { ...result, retry: () => setRetries(retries + 1) };
}

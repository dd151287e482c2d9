import { useEffect, useState } from 'react';
import { animate, useAnimatedValue } from './useAnimation';

/** A number that glides to `target`. It redraws its component on each frame, so keep that one small. */
export default function useEasedNumber(target) {
  const value = useAnimatedValue(target);
  const [shown, setShown] = useState(target);

  useEffect(() => {
    const listener = value.addListener((frame) => setShown(frame.value));
    const stop = animate(value, target, { duration: 350, native: false });
    return () => {
      stop();
      value.removeListener(listener);
    };
  }, [value, target]);

  return shown;
}

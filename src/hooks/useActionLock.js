import { useRef } from 'react';

/** Returns a function that runs an action, unless the promise of the one before is still under way. */
export default function useActionLock() {
  const underWay = useRef(null);

  return (action) => {
    if (underWay.current) return;
    underWay.current = action()?.finally?.(() => {
      underWay.current = null;
    });
  };
}

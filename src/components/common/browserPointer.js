// What a browser's pointer does between going down and the click that it ends with.
import { dropClosingClick } from './gestures';

const HOLD_MS = 500;
const STILL_DISTANCE = 16;

let lastDown = {};

export const watchPointer = () =>
  window.addEventListener('pointerdown', (event) => (lastDown = event), { capture: true });

const hasTravelled = ({ clientX, clientY }) =>
  Math.hypot(clientX - lastDown.clientX, clientY - lastDown.clientY) > STILL_DISTANCE;

/** A gesture captures the pointer, so a drag ends with a click on what it began on or crossed. */
export const endsDrag = ({ nativeEvent }) => Boolean(nativeEvent.pointerType) && hasTravelled(nativeEvent);

/** Calls `onHold` if the pointer that has just gone down stays where it is. */
export function awaitHold(onHold) {
  const watching = new AbortController();
  const watch = (type, listener) =>
    window.addEventListener(type, listener, { capture: true, signal: watching.signal });

  let wasHeld = false;
  const timer = setTimeout(() => {
    wasHeld = true;
    onHold();
  }, HOLD_MS);

  function end() {
    clearTimeout(timer);
    watching.abort();
    if (wasHeld) dropClosingClick();
  }

  watch('pointermove', (move) => hasTravelled(move) && clearTimeout(timer));
  watch('contextmenu', (event) => event.preventDefault());
  watch('pointerup', end);
  watch('pointercancel', end);
}

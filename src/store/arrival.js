// Nobody can have aimed at a layer that is only just arriving, so a touch on it is the second half of a double tap.
import { create } from 'zustand';

export const ARRIVAL_MS = 300;
const FINGER_SIZE = 48;
const EVERYWHERE = { top: 0, right: 0, bottom: 0, left: 0 };

/** `closedArea` takes no touches. */
export const useArrival = create(() => ({ closedArea: null, underFinger: null, timer: null }));

export function noteTouch({ pageX, pageY }) {
  const corner = { left: pageX - FINGER_SIZE / 2, top: pageY - FINGER_SIZE / 2 };
  useArrival.setState({ underFinger: { ...corner, width: FINGER_SIZE, height: FINGER_SIZE } });
}

function closeForArrival(closedArea) {
  clearTimeout(useArrival.getState().timer);
  const timer = setTimeout(() => useArrival.setState({ closedArea: null }), ARRIVAL_MS);
  useArrival.setState({ closedArea, timer, underFinger: null });
}

/** A sheet or a question takes no touches until it is in place. */
export const awaitOverlay = () => closeForArrival(EVERYWHERE);

/** What replaces a pressed control is in place at once, so only the spot that was pressed waits. */
export function awaitReplacement() {
  const { underFinger } = useArrival.getState();
  if (underFinger) closeForArrival(underFinger);
}

// A screen, step, sheet or question takes no touches while it comes into place, or into view again.
// Nobody can have aimed at it yet, so a touch then is the second half of a double tap.
import { create } from 'zustand';

export const ARRIVAL_MS = 300;

export const useArrival = create(() => ({ timer: null }));

export function beginArrival() {
  clearTimeout(useArrival.getState().timer);
  useArrival.setState({ timer: setTimeout(() => useArrival.setState({ timer: null }), ARRIVAL_MS) });
}

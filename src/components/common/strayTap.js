import { readNow } from '../../utils/clock';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 20;

let last = {};

/**
 * Whether a press is the second half of a double tap, landing on a control that has just slid
 * under the finger: the next row, the next question, or the tab bar behind a form.
 */
export default function isStrayTap(control, { pageX, pageY, detail: clickCount = 2 } = {}) {
  const now = readNow();
  const isSameSpot = Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_DISTANCE;
  // A browser counts clicks itself, and a first click or a key press is never stray.
  if (control !== last.control && isSameSpot && now - last.at < DOUBLE_TAP_MS && clickCount > 1) return true;
  last = { control, pageX, pageY, at: now };
  return false;
}

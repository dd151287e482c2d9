import { Gesture } from 'react-native-gesture-handler';
import { IS_BROWSER } from '../../utils/platform';

const CLICK_DELAY_MS = 300;

/** A browser ends a drag or a long press with a click, which must not pass for a tap. */
export function dropClosingClick() {
  const listening = new AbortController();
  const options = { capture: true, once: true, signal: listening.signal };
  window.addEventListener('click', (click) => click.stopPropagation(), options);
  window.addEventListener('pointerdown', () => listening.abort(), options);
  setTimeout(() => listening.abort(), CLICK_DELAY_MS);
}

const prepare = (gesture) =>
  gesture.runOnJS(true).onFinalize((_event, wasRecognised) => {
    if (IS_BROWSER && wasRecognised) dropClosingClick();
  });

/** A drag that starts only when it is clearly sideways, and gives way to scrolling otherwise. */
export const sidewaysPan = () => prepare(Gesture.Pan().activeOffsetX([-16, 16]).failOffsetY([-12, 12]));

export const longPress = () => prepare(Gesture.LongPress());

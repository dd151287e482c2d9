import { Gesture } from 'react-native-gesture-handler';
import { guarded } from './gestureGuard';

/** A drag that starts only when it is clearly sideways, and gives way to scrolling otherwise. */
export const sidewaysPan = () => guarded(Gesture.Pan().activeOffsetX([-16, 16]).failOffsetY([-12, 12]));

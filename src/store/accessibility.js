import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { IS_BROWSER } from '../utils/platform';

export const useAccessibility = create(() => ({ reducesMotion: false, usesScreenReader: false }));

export async function refreshAccessibility() {
  useAccessibility.setState({
    reducesMotion: await AccessibilityInfo.isReduceMotionEnabled(),
    // A browser cannot tell, and always answers yes.
    usesScreenReader: !IS_BROWSER && (await AccessibilityInfo.isScreenReaderEnabled()),
  });
}

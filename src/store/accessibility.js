import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const useAccessibility = create(() => ({ reducesMotion: false, usesScreenReader: false }));

export async function refreshAccessibility() {
  useAccessibility.setState({
    reducesMotion: await AccessibilityInfo.isReduceMotionEnabled(),
    // A browser cannot tell, and always answers yes.
    usesScreenReader: Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled()),
  });
}

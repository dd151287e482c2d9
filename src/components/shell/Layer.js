import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

// Not a native Modal: iOS cannot present one while another closes, as a sheet and a question do.
export default function Layer({ label, onClose, isCovered = false, children }) {
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal={!isCovered}
      collapsable={false}
      aria-hidden={isCovered}
      aria-label={label}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      {children}
    </View>
  );
}

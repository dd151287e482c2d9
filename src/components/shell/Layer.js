import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import useBackButton from '../../hooks/useBackButton';

// Not a native Modal: iOS cannot present one while another closes, as a sheet and a question do.
export default function Layer({ label, onClose, isCovered = false, children }) {
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose);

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

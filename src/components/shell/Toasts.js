import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibility } from '../../store/accessibility';
import { beginArrival } from '../../store/arrival';
import { dismissToast, useToasts } from '../../store/toasts';
import Icon from '../common/Icon';
import { KeyboardStickyView } from '../common/keyboard';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// Clear of the tab bar and of a form's Save button, and beside the add button.
const PLACE = { position: 'absolute', left: 16, right: 88, pointerEvents: 'box-none' };
const BOTTOM = 86;

function lifetimeMs({ action, isError }) {
  if (action && useAccessibility.getState().usesScreenReader) return 60_000;
  return action || isError ? 10_000 : 3000;
}

function Toast({ slot, toast, isCovered }) {
  const { message, action, isError } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  useEffect(() => {
    // An Undo must not run out behind a sheet.
    if (isCovered && toast.action) return;
    const timer = setTimeout(() => dismissToast(slot), lifetimeMs(toast));
    return () => clearTimeout(timer);
  }, [slot, toast, isCovered]);

  function act() {
    beginArrival();
    dismissToast(slot);
    action.onPress();
  }

  return (
    <View
      role={isError ? 'alert' : 'status'}
      className="mt-2 min-h-12 flex-row items-center gap-2 rounded-card bg-solid pl-4 pr-2 shadow-float"
      // A message with no button lets taps through to what it covers.
      style={{ pointerEvents: action ? 'auto' : 'none' }}
    >
      {isError && <Icon name="alert-circle" size={18} tone="glow" />}
      <Text tone="white" numberOfLines={5} className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={act} className="min-h-11 justify-center px-3">
          <Text variant="strong" tone="glow">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export default function Toasts({ isCovered }) {
  const toasts = useToasts();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ ...PLACE, bottom: insets.bottom + BOTTOM }}
    >
      {Object.entries(toasts).map(
        ([slot, toast]) => toast && <Toast key={slot} slot={slot} toast={toast} isCovered={isCovered} />,
      )}
    </KeyboardStickyView>
  );
}

import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import useActionLock from '../../hooks/useActionLock';
import { useAccessibility } from '../../store/accessibility';
import { awaitReplacement } from '../../store/arrival';
import { isCovered, useOverlays } from '../../store/overlays';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function lifetimeMs({ action, isError }) {
  if (action && useAccessibility.getState().usesScreenReader) return 60_000;
  return action || isError ? 10_000 : 3000;
}

/** Each new `toast` is spoken, and lasts its own time before `onExpire`. */
export default function Toast({ toast, onExpire, onAct }) {
  const { message, action, isError } = toast;
  // An Undo must not run out behind a sheet.
  const isPaused = useOverlays(isCovered) && Boolean(action);
  const runLocked = useActionLock();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(onExpire, lifetimeMs(toast));
    return () => clearTimeout(timer);
  }, [toast, isPaused, onExpire]);

  function act({ onPress }) {
    awaitReplacement();
    onAct?.();
    runLocked(onPress);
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
        <Touchable label={action.label} onPress={() => act(action)} className="min-h-11 justify-center px-3">
          <Text variant="strong" tone="glow">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

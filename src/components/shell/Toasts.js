import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { undoLastStep } from '../../services/undo';
import { dismissToast, useToasts } from '../../store/toasts';
import { forgetSteps, useUndoHistory } from '../../store/undoHistory';
import { KeyboardStickyView } from '../common/keyboard';
import Toast from './Toast';

// Clear of the tab bar and of a form's Save button, and beside the add button.
const PLACE = { position: 'absolute', left: 16, right: 80, pointerEvents: 'box-none' };
const BOTTOM = 82;

const undoToast = ({ message, values, changeSets }, t) => ({
  message: t(message, { ...values, count: changeSets.length }),
  action: { label: t('common.undo'), onPress: () => attempt(undoLastStep()) },
});

export default function Toasts() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const notice = useToasts((toasts) => toasts.notice);
  const lastStep = useUndoHistory(({ steps }) => steps.at(-1));
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ ...PLACE, bottom: insets.bottom + BOTTOM }}
    >
      {notice && <Toast toast={notice} onExpire={dismissToast} onAct={dismissToast} />}
      {lastStep && <Toast toast={undoToast(lastStep, t)} onExpire={forgetSteps} />}
    </KeyboardStickyView>
  );
}

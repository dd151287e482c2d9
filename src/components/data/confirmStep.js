import { askToConfirm } from '../../store/overlays';
import { currentLocale } from '../../store/preferences';

/** Asks one of the questions under `storage.steps`. */
export default function confirmStep(step, icon) {
  const [title, message, action] = ['title', 'message', 'action'].map((part) =>
    currentLocale().t(`storage.steps.${step}.${part}`),
  );
  return askToConfirm({ icon, title, message, action });
}

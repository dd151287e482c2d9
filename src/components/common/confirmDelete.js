import { attempt } from '../../services/failures';
import { askToConfirm } from '../../store/overlays';
import { currentLocale } from '../../store/preferences';

/** Asks about the thing by its name, then runs `onDelete` and reports a failure. */
export default async function confirmDelete({ name, message, onDelete }) {
  const { t } = currentLocale();
  const question = {
    title: t('common.deleteTitle', { name }),
    message: message ?? t('common.cannotUndo'),
    action: t('common.delete'),
  };
  if (await askToConfirm(question)) await attempt(onDelete());
}

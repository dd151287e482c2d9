import { attempt } from '../../services/failures';
import { askToConfirm } from '../../store/overlays';
import { currentLocale } from '../../store/preferences';
import askScope from './askScope';

/** Asks about the thing by its name, then runs `onDelete` and reports a failure. It gets the chosen one of `scopes`. */
export default async function confirmDelete({ name, message, scopes = [], onDelete }) {
  const { t } = currentLocale();
  const question = {
    title: t('common.deleteTitle', { name }),
    message: message ?? t('common.cannotUndo'),
    action: t('common.delete'),
  };
  const answer = await (scopes.length > 0 ? askScope('delete', name, scopes) : askToConfirm(question));
  if (answer) await attempt(onDelete(answer));
}

import { attempt } from '../../../services/failures';
import { askToConfirm, closeSheet } from '../../../store/overlays';
import { currentLocale } from '../../../store/preferences';

export default async function confirmClear(cell, onClear) {
  const { t } = currentLocale();
  const question = {
    title: t('slots.clearTitle', { name: cell.plan.name }),
    message: t('slots.clearMessage', { cell: cell.name }),
    action: t('common.clear'),
  };
  if (await askToConfirm(question)) await attempt(onClear(cell).then(closeSheet));
}

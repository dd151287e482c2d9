// A cell of the menu or of the sport week is { date, slot, plan }. What fills such cells is described by a
// `planner`: { slots, Form, clear }.
import { attempt } from '../../../services/failures';
import { askToConfirm, closeSheet, openSheet } from '../../../store/overlays';
import { currentLocale } from '../../../store/preferences';

export const cellName = ({ date, slot }, { t, format }) =>
  t(`slots.${slot}.cell`, { weekday: format.weekday(date) });

export async function confirmClear(planner, cell) {
  const locale = currentLocale();
  const { t } = locale;
  const question = {
    title: t('slots.clearTitle', { name: cell.plan.name }),
    message: t('slots.clearMessage', { cell: cellName(cell, locale) }),
    action: t('common.clear'),
  };
  if (await askToConfirm(question)) await attempt(planner.clear(cell).then(closeSheet));
}

export function openCell(planner, cell) {
  const onClear = cell.plan && (() => confirmClear(planner, cell));
  openSheet(cellName(cell, currentLocale()), <planner.Form cell={cell} onClear={onClear} />);
}

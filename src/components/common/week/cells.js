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

/** Asks before a save takes the place of what the dashboard counts as eaten or burned. */
export function confirmReplace({ name }, kcal) {
  const { t } = currentLocale();
  return askToConfirm({
    title: t('slots.replaceTitle', { name }),
    message: t('slots.replaceMessage', { kcal }),
    action: t('slots.replace'),
    icon: 'swap-horizontal',
  });
}

/** `draft` is for a sheet that opens again, after a detour to create what it offers. */
export function openCell(planner, cell, draft) {
  const onClear = cell.plan && (() => confirmClear(planner, cell));
  const onReopen = (next) => openCell(planner, cell, next);
  openSheet(
    cellName(cell, currentLocale()),
    <planner.Form cell={cell} draft={draft} onClear={onClear} onReopen={onReopen} />,
  );
}

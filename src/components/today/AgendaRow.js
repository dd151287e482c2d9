import { memo } from 'react';
import useLocale from '../../hooks/useLocale';
import { openEvent, titleOf } from '../calendar/openEvent';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import RowTime from '../common/RowTime';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { openCell } from '../common/week/cells';
import mealPlanner from '../menu/mealPlanner';
import sportPlanner from '../sport/sportPlanner';

const openPlan = (planner, plan) => openCell(planner, { date: plan.date, slot: plan.slot, plan });

const KINDS = {
  event: ({ occurrence, startTime, endTime }, { t, format }) => ({
    icon: occurrence.isOnPhone ? 'phone-portrait-outline' : 'calendar-outline',
    tone: 'accent',
    title: titleOf(occurrence, t),
    when: occurrence.allDay ? t('calendar.allDay') : format.timeRange(startTime, endTime),
    open: () => openEvent(occurrence),
  }),
  session: (session, { format }) => ({
    icon: 'barbell-outline',
    tone: 'good',
    title: session.name,
    when: format.time(session.time),
    open: () => openPlan(sportPlanner, session),
  }),
  meal: (meal, { t }) => ({
    icon: 'restaurant-outline',
    tone: 'warm',
    title: meal.name,
    when: t(`slots.${meal.slot}.title`),
    open: () => openPlan(mealPlanner, meal),
  }),
};

/** An event, a workout or a meal, which opens as it does in its own tab. */
function AgendaRow({ kind, item, isNext }) {
  const locale = useLocale();
  const { icon, tone, title, when, open } = KINDS[kind](item, locale);
  return (
    <Touchable
      label={[title, when, isNext && locale.t('tasks.next')].filter(Boolean).join(', ')}
      onPress={open}
      className="min-h-12 flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="input" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <RowTime text={when} status={isNext && 'next'} />
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

export default memo(AgendaRow);

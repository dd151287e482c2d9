import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { describeRhythm } from '../../i18n/describeRepeat';
import { isDay, isTime } from '../../utils/days';
import { ruleFrom } from '../../utils/rules/taskDraft';
import { capitalize } from '../../utils/text';
import Reading from '../common/form/Reading';

/** Such as "Tomorrow at 14:00" or "Every Tuesday at 20:00, from Tue 9 Feb". */
function describeWhen({ date, time, repeat }, today, locale) {
  const { t, format } = locale;
  const withTime = (day) => (isTime(time) ? t('days.at', { day, time: format.time(time) }) : day);
  if (!repeat) return capitalize(withTime(format.relativeDay(today, date)));
  const day = format.theDay(today, date);
  return t('repeat.withStart', { rhythm: withTime(describeRhythm(ruleFrom(date, repeat), locale)), day });
}

const hasReading = (task) => task.wasRead && isDay(task.date);

export const describeLine = (task, today, locale) =>
  hasReading(task) ? `${task.title} (${describeWhen(task, today, locale)})` : task.title;

/** Says what will be saved, when that is more than the title as it was typed. */
export default function TitleReading({ task, onDecline }) {
  const locale = useLocale();
  const today = useToday();
  if (!hasReading(task)) return null;
  return <Reading title={task.title} text={describeWhen(task, today, locale)} onDecline={onDecline} />;
}

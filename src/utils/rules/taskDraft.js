// From what the task form holds to what it will save.
import { agreeOn } from '../records';
import { RHYTHM } from './occurrences';
import { firstRepeats, onePeriodAfter } from './repeat';
import { reminderFor } from './taskRings';
import { readTitle } from './titleReader';

/** Whether an edit leaves the days of a series where they are. Either rule may be null. */
export const keepsRhythm = (rule, before) =>
  Boolean(rule && before) && agreeOn([...RHYTHM, 'startDay'], rule, before);

/** The rule of a form's `repeat` from its `date`. An unchanged one keeps its anchor, so the 31st outlives February. */
export function ruleFrom(date, repeat, before) {
  const rule = { ...repeat, startDay: date, anchorDay: date };
  return keepsRhythm(rule, before) ? { ...rule, anchorDay: before.anchorDay } : rule;
}

/** A rule's first three days; for "after it is done", if each is done on its day. */
export function previewDays(rule) {
  if (!rule.afterDone) return firstRepeats(rule, 3);
  const second = onePeriodAfter(rule.startDay, rule);
  return [rule.startDay, second, onePeriodAfter(second, rule)].filter((day) => day <= rule.until);
}

/** What a save can apply to: 'one' while the rule is as it was, and 'later' if that leaves an occurrence. */
export function scopesOf(rule, before) {
  if (!rule) return ['later'];
  const isSameRule = Boolean(before) && agreeOn([...RHYTHM, 'until'], rule, before);
  const occurs = keepsRhythm(rule, before) ? rule.startDay <= rule.until : firstRepeats(rule, 1).length > 0;
  return [isSameRule && 'one', occurs && 'later'].filter(Boolean);
}

/**
 * A draft has a `date`, `time`, `repeat` or `reminderMin` only once it is set by hand. This fills in the rest:
 * from the title while `readsTitle`, or else with the defaults. `context` is that of `readTitle`, whose
 * `day` gives way to the draft's.
 */
export function completeDraft({ readsTitle, until, ...typed }, context) {
  const { day = context.day, ...draft } = typed;
  const reading = readsTitle ? readTitle(draft.title, { ...context, day }, draft) : null;
  const task = { date: day, time: '', repeat: null, ...draft, ...reading?.fields };
  if (until && reading?.fields.repeat) task.repeat = { ...task.repeat, until };
  return { ...task, reminderMin: reminderFor(task.time, draft.reminderMin), wasRead: reading !== null };
}

/** The change to a draft when `repeat` is chosen. To give an end to a repeat that was read is not to overrule it. */
export function repeatChoice(repeat, draft, completed) {
  const wasRead = draft.repeat === undefined && completed.repeat !== null;
  return wasRead && repeat && agreeOn(RHYTHM, repeat, completed.repeat)
    ? { repeat: undefined, until: repeat.until }
    : { repeat };
}

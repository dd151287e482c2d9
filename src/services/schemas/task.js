import * as z from 'zod';
import { LAST_DAY } from '../../utils/days';
import { MONTHLY_PLACES, REPEAT_UNITS } from '../../utils/rules/repeat';
import { ruleFrom, scopesOf } from '../../utils/rules/taskDraft';
import { TIMED_OFFSETS } from '../../utils/rules/taskRings';
import { day, line, optional, paragraphs, refuse, time } from './fields';
import { wholeNumber } from './numberFields';

const fitsAfter = (date, repeat, ruleBefore) =>
  scopesOf(ruleFrom(date, repeat, ruleBefore), ruleBefore).length > 0;

/** The Repeat sheet. Choices that do not apply are reset, so that equal rules are equal field by field. */
export const repeatSchema = (date, ruleBefore) =>
  z
    .object({
      unit: z.enum(REPEAT_UNITS),
      every: wholeNumber(1, 999, ''),
      weekdays: z.string({ error: 'noWeekday' }),
      monthly: z.enum(MONTHLY_PLACES),
      afterDone: z.boolean(),
      until: optional(day()),
    })
    .transform(({ weekdays, monthly, until, ...period }, context) => {
      const picksIn = (unit) => period.unit === unit && !period.afterDone;
      const repeat = {
        ...period,
        weekdays: picksIn('week') ? weekdays : '',
        monthly: picksIn('month') ? monthly : 'sameDay',
        until: until ?? LAST_DAY,
      };
      if (fitsAfter(date, repeat, ruleBefore)) return repeat;
      return refuse(context, 'endsBeforeFirst', { path: ['until'], causes: Object.keys(repeat) });
    });

/** Gives { details, date, rule }. The draft's `repeat` has been through `repeatSchema` or the title's reader. */
export const taskSchema = (ruleBefore) =>
  z
    .object({
      title: line(),
      date: day(),
      time: optional(time()),
      reminderMin: z.literal(TIMED_OFFSETS).nullable(),
      repeat: z.looseObject({}).nullable(),
      keepsReminding: z.boolean(),
      important: z.boolean(),
      note: paragraphs(),
    })
    .transform(({ date, repeat, ...details }, context) => {
      if (repeat && !fitsAfter(date, repeat, ruleBefore)) {
        return refuse(context, 'endsBeforeFirst', { path: ['repeat'], causes: ['date', 'title'] });
      }
      return { details, date, rule: repeat && ruleFrom(date, repeat, ruleBefore) };
    });

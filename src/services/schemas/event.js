import * as z from 'zod';
import { LAST_DAY } from '../../utils/days';
import { agreeOn } from '../../utils/records';
import { fromClockTimes, timesProblem } from '../../utils/rules/eventTimes';
import { hasOwnRule, RECURRENCES } from '../../utils/rules/recurrence';
import { day, line, optional, refuse, reminderOffset, time } from './fields';

const causes = ['allDay', 'startDate', 'startTime', 'endDate', 'endTime', 'recurrence'];

const common = {
  title: line(),
  startDate: day(),
  endDate: day(),
  recurrence: z.enum([...RECURRENCES, 'custom']),
  until: optional(day()),
  reminderMin: reminderOffset(),
  deviceCalendarId: z.string().nullable(),
};

export const eventSchema = (zone, opened) =>
  z
    .discriminatedUnion('allDay', [
      z.object({ ...common, allDay: z.literal(true) }),
      z.object({ ...common, allDay: z.literal(false), startTime: time(), endTime: time() }),
    ])
    .transform(({ allDay, startDate, startTime, endDate, endTime, ...fields }, context) => {
      const times = fromClockTimes({ allDay, startDate, startTime, endDate, endTime }, zone);
      const problem = timesProblem(times, fields.recurrence);
      if (problem && startDate !== endDate) return refuse(context, problem, { path: ['endDate'], causes });
      if (problem) {
        return refuse(context, endTime < startTime ? 'endsOvernight' : problem, {
          path: ['endTime'],
          causes,
        });
      }

      const until = (hasOwnRule(fields) && fields.until) || LAST_DAY;
      // One occurrence of an app-only series can be put off past the last day.
      const canMoveAlone =
        opened?.deviceCalendarId === null &&
        agreeOn(['recurrence', 'until', 'deviceCalendarId'], fields, opened);
      if (until < startDate && !canMoveAlone) {
        return refuse(context, 'untilBeforeStart', { path: ['until'], causes });
      }
      return { ...fields, until, times };
    });

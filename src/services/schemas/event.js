import * as z from 'zod';
import { fromClockTimes, timesProblem } from '../../utils/rules/eventTimes';
import { RECURRENCES } from '../../utils/rules/recurrence';
import { day, line, refuse, reminderOffset, time } from './fields';

const common = {
  title: line(),
  startDate: day(),
  endDate: day(),
  recurrence: z.enum([...RECURRENCES, 'custom']),
  reminderMin: reminderOffset(),
  deviceCalendarId: z.string().nullable(),
};

export const eventSchema = (zone) =>
  z
    .discriminatedUnion('allDay', [
      z.object({ ...common, allDay: z.literal(true) }),
      z.object({ ...common, allDay: z.literal(false), startTime: time(), endTime: time() }),
    ])
    .transform(({ title, recurrence, reminderMin, deviceCalendarId, ...clockTimes }, context) => {
      const times = fromClockTimes(clockTimes, zone);
      const problem = timesProblem(times, recurrence);
      if (!problem) return { title, recurrence, reminderMin, deviceCalendarId, times };
      const isTimeAtFault = !times.allDay && clockTimes.startDate === clockTimes.endDate;
      return refuse(context, problem, { path: [isTimeAtFault ? 'endTime' : 'endDate'] });
    });

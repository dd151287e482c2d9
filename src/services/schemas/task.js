import * as z from 'zod';
import { day, line, optional, reminderOffset, time } from './fields';

export const taskSchema = z
  .object({ title: line(), date: day(), time: optional(time()), reminderMin: reminderOffset() })
  .transform((task) => (task.time === null ? { ...task, reminderMin: null } : task));

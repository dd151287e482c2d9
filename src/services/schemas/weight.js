import * as z from 'zod';
import { dayUpTo } from './fields';
import { weightKg } from './numberFields';

export const weightSchema = (today) => z.object({ date: dayUpTo(today), kg: weightKg() });

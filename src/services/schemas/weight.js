import * as z from 'zod';
import { day, weightKg } from './fields';

export const weightSchema = (today) =>
  z.object({ date: day().refine((date) => date <= today, 'inFuture'), kg: weightKg() });

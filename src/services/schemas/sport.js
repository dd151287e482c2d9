import * as z from 'zod';
import { INTENSITIES, MAX_EXERCISES } from '../../utils/rules/calories';
import { chosenId, line, optional, rows, wholeNumber } from './fields';

const exercise = z
  .object({
    name: line(),
    sets: optional(wholeNumber(1, 100)),
    reps: optional(wholeNumber(1, 10_000)),
    seconds: optional(wholeNumber(1, 86_400)),
  })
  .refine(({ reps, seconds }) => reps === null || seconds === null, {
    error: 'repsOrSeconds',
    path: ['seconds'],
  });

export const workoutSchema = z.object({
  name: line(),
  durationMin: wholeNumber(1, 1440),
  intensity: z.enum(INTENSITIES),
  exercises: rows(exercise, { max: MAX_EXERCISES, typedKeys: ['name', 'sets', 'reps', 'seconds'] }),
});

export const sessionSchema = z.object({ workoutId: chosenId() });

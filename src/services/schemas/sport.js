import * as z from 'zod';
import { INTENSITIES, MAX_EXERCISES } from '../../utils/rules/calories';
import { chosenId, line, optional, rows } from './fields';
import { minutes, wholeNumber } from './numberFields';

const exercise = z
  .object({
    name: line(),
    sets: optional(wholeNumber(1, 100, 'x|set|serie')),
    reps: optional(wholeNumber(1, 10_000, 'x|rep|repetition|fois')),
    seconds: optional(wholeNumber(1, 86_400, 's|sec|seconde?')),
  })
  .refine(({ reps, seconds }) => reps === null || seconds === null, {
    error: 'repsOrSeconds',
    path: ['seconds'],
  });

export const workoutSchema = z.object({
  name: line(),
  durationMin: minutes(),
  intensity: z.enum(INTENSITIES),
  exercises: rows(exercise, { max: MAX_EXERCISES, typedKeys: ['name', 'sets', 'reps', 'seconds'] }),
});

export const sessionSchema = z.object({ workoutId: chosenId() });

import * as z from 'zod';
import { GOAL_TYPES, targetProblem } from '../../utils/rules/weight';
import { optional, refuse, time } from './fields';
import { kcal, people, weightKg } from './numberFields';

export const profileSchema = z
  .object({
    goalType: z.enum(GOAL_TYPES),
    dailyKcalTarget: kcal(),
    startWeightKg: optional(weightKg()),
    targetWeightKg: optional(weightKg()),
    defaultPeople: people(),
    morningTime: time(),
    eveningTime: time(),
  })
  .transform((profile, context) => {
    const problem = targetProblem(profile);
    return problem
      ? refuse(context, problem, { path: ['targetWeightKg'], causes: ['goalType', 'startWeightKg'] })
      : profile;
  });

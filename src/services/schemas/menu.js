import * as z from 'zod';
import { chosenId, dayUpTo, line, optional, refuse } from './fields';
import { freeQuantity, kcal, MAX_KCAL, people } from './numberFields';

export const mealSchema = z.object({ recipeId: chosenId(), people: people(), eaten: z.boolean() });

export const extraSchema = z
  .object({ name: line(), quantity: optional(freeQuantity()) })
  .transform(({ name, quantity }) => ({
    name,
    quantity: quantity?.value ?? null,
    unit: quantity?.unit ?? '',
  }));

export const otherFoodSchema = (today) =>
  z
    .object({ date: dayUpTo(today), kcal: optional(kcal()), more: optional(kcal()) })
    .transform((entry, context) => {
      const total = (entry.kcal ?? 0) + (entry.more ?? 0);
      if (total <= MAX_KCAL) return { date: entry.date, kcal: total };
      return refuse(context, 'totalTooHigh', { path: ['more'], params: { max: MAX_KCAL }, causes: ['kcal'] });
    });

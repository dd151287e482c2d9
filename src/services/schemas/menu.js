import * as z from 'zod';
import { chosenId, line, optional, people, quantity } from './fields';

export const mealSchema = z.object({ recipeId: chosenId(), people: people(), eaten: z.boolean() });

export const extraSchema = z.object({ name: line(), quantity: optional(quantity()) });

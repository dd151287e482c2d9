import * as z from 'zod';
import { MAX_INGREDIENTS, UNITS } from '../../utils/rules/shopping';
import { line, optional, rows } from './fields';
import { kcal, quantity, servings } from './numberFields';

const ingredient = z
  .object({ name: line(), quantity: optional(quantity()), unit: z.enum(UNITS) })
  .transform(({ name, quantity: typed, unit }) => ({
    name,
    quantity: typed?.value ?? null,
    unit: typed?.unit ?? unit,
  }));

export const recipeSchema = z.object({
  name: line(),
  baseServings: servings(),
  kcalPerServing: kcal(),
  ingredients: rows(ingredient, { max: MAX_INGREDIENTS, typedKeys: ['name', 'quantity'] }),
});

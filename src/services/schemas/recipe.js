import * as z from 'zod';
import { MAX_INGREDIENTS, UNITS } from '../../utils/rules/shopping';
import { kcal, line, quantity, rows, wholeNumber } from './fields';

const ingredient = z.object({ name: line(), quantity: quantity(), unit: z.enum(UNITS) });

export const recipeSchema = z.object({
  name: line(),
  baseServings: wholeNumber(1, 1000),
  kcalPerServing: kcal(),
  ingredients: rows(ingredient, { max: MAX_INGREDIENTS, typedKeys: ['name', 'quantity'] }),
});

import * as z from 'zod';
import { DIFFICULTIES } from '../../utils/rules/xp';
import { line, paragraphs } from './fields';

export const questSchema = z.object({
  title: line(),
  difficulty: z.enum(DIFFICULTIES),
  description: paragraphs(),
});

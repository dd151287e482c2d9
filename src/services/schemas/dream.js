import * as z from 'zod';
import { HORIZONS, hostOf, MAX_LINKS } from '../../utils/rules/dreams';
import { line, optionalLine, paragraphs, rows } from './fields';

const url = optionalLine(2000)
  .refine((text) => hostOf(text) !== null, 'notUrl')
  // Android finds no browser for a scheme in capitals.
  .transform((text) => text.replace(/^https?/i, (scheme) => scheme.toLowerCase()));

export const dreamSchema = z.object({
  title: line(),
  horizon: z.enum(HORIZONS),
  note: paragraphs(),
  links: rows(z.object({ label: optionalLine(), url }), { max: MAX_LINKS, typedKeys: ['label', 'url'] }),
});

// The parts that every form's schema is made of. Drafts hold what was typed; these turn it into values.
// A problem's message is a key under `problems`, and its `params` fill the placeholders.
import * as z from 'zod';
import { isDay, isTime } from '../../utils/days';
import { REMINDER_OFFSETS } from '../../utils/rules/reminders';
import { characterCount, FIELD_CAPACITY, isVisible } from '../../utils/text';
import { InvalidDraftError } from '../failures';

export function parseDraft(schema, draft) {
  const result = schema.safeParse(draft);
  if (result.success) return result.data;

  const problems = {};
  for (const { path, message, params, causes } of result.error.issues) {
    problems[path.join('.')] ??= { key: message, values: params, causes };
  }
  throw new InvalidDraftError(problems);
}

export const MAX_LIST_ITEMS = 100;

/** Parses a draft for each item of a pasted list. A problem names its item, and shows under the field at `path`. */
export function parseList(schema, items, draftOf, path) {
  if (items.length > MAX_LIST_ITEMS) {
    const values = { max: MAX_LIST_ITEMS, length: items.length };
    throw new InvalidDraftError({ [path]: { key: 'tooManyItems', values } });
  }
  const result = z.array(schema).safeParse(items.map(draftOf));
  if (result.success) return result.data;
  const [
    {
      path: [index],
      message,
      params,
    },
  ] = result.error.issues;
  throw new InvalidDraftError({ [path]: { key: message, values: params, item: index + 1 } });
}

/** `causes` names the other fields whose change can mend the problem, and so takes it off the screen. */
export function refuse(context, message, { params, path, causes } = {}) {
  context.addIssue({ code: 'custom', message, params, path, causes });
  return z.NEVER;
}

export const isBlank = (typed) => typed.length < FIELD_CAPACITY && typed.trim() === '';

const limitedText = (max, tidy) =>
  z.string().transform((typed, context) => {
    if (typed.length >= FIELD_CAPACITY) return refuse(context, 'farTooLong', { params: { max } });
    const text = tidy(typed).trim();
    const length = characterCount(text);
    return length > max ? refuse(context, 'tooLong', { params: { max, length } }) : text;
  });

// SQLite would cut a text at a NUL character, so none gets through.
export const optionalLine = (max = 120) => limitedText(max, (typed) => typed.replace(/[\0\t\r\n]+/g, ' '));

export const line = () => optionalLine().refine(isVisible, 'required');

export const paragraphs = () => limitedText(20_000, (typed) => typed.replaceAll('\0', ''));

export const day = () => z.string().refine(isDay, { error: 'notDay', abort: true });

export const dayUpTo = (today) => day().refine((date) => date <= today, 'inFuture');

export const time = () => z.string().refine(isTime, { error: 'notTime', abort: true });

export const reminderOffset = () => z.literal(REMINDER_OFFSETS).nullable();

/** A field that may be left blank, and is then null. */
export const optional = (field) => z.preprocess((typed) => (isBlank(typed) ? null : typed), field.nullable());

/** A list of rows. One whose `typedKeys` were all left blank is dropped, not refused. */
export const rows = (row, { max, typedKeys }) =>
  z
    .array(
      z.preprocess((draft) => (typedKeys.every((key) => isBlank(draft[key])) ? null : draft), row.nullable()),
    )
    .refine((list) => list.length <= max, { error: 'tooManyRows', params: { max } })
    .transform((list) => list.filter(Boolean));

export const chosenId = () => z.string({ error: 'notChosen' });

import { isDamage } from '../store/database';
import { currentLocale } from '../store/preferences';
import { dismissToast, postToast, useToasts } from '../store/toasts';

/** What a save resolves to when the person backs out of a question that it asked. */
export const NOT_SAVED = Symbol('not saved');

/** A draft that breaks a rule. `problems` maps each field's path to { key, values?, causes? }; see `refuse`. */
export class InvalidDraftError extends Error {
  constructor(problems) {
    super(`Invalid ${Object.keys(problems).join(', ')}`);
    this.problems = problems;
  }
}

/** A failure that has a better explanation than the general one. */
export class ExplainedError extends Error {
  constructor(messageKey, cause) {
    super(messageKey, { cause });
    this.messageKey = messageKey;
  }
}

// A browser over its quota, and a phone that cannot extend the log, report an I/O error.
const isStorageFull = (error) => /disk is full|disk I\/O error|no space left|quota/i.test(error.message);

function causeOf(error) {
  if (isDamage(error)) return 'failures.damaged';
  return isStorageFull(error) ? 'failures.storageFull' : error.messageKey;
}

/** `subject` is the key of the general message for this kind of work. */
export function reportFailure(error, subject = 'failures.save') {
  console.error(error);
  postToast({ message: currentLocale().t(causeOf(error) ?? subject), isError: true, subject });
}

/** Waits for `work`. Once it succeeds, the message of an earlier failure at the same kind of work is untrue. */
export async function clearingFailure(work, subject = 'failures.save') {
  const { notice } = useToasts.getState();
  const result = await work;
  if (notice?.subject === subject && useToasts.getState().notice === notice) dismissToast();
  return result;
}

/** Waits for work that nothing else waits for, and tells the person if it fails. */
export const attempt = (work, subject) =>
  clearingFailure(work, subject).catch((error) => reportFailure(error, subject));

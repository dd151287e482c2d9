import { currentLocale } from '../store/preferences';
import { postToast } from '../store/toasts';

/** A draft that breaks a rule. `problems` maps each field's path to a message key and its values. */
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

export function reportFailure(error, messageKey = 'failures.save') {
  console.error(error);
  postToast({ message: currentLocale().t(error.messageKey ?? messageKey), isError: true });
}

/** Waits for work that nothing else waits for, and tells the person if it fails. */
export const attempt = (work, messageKey) => work.catch((error) => reportFailure(error, messageKey));

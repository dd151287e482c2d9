// Writes announce topics, such as 'tasks'; screens and the reminder engine listen for theirs.
const subscriptions = new Set();

/** The topic of a write that replaces all the data. */
export const EVERYTHING = 'everything';

/** `listener` gets a function that tells whether the change concerns any of a list of topics. */
export function onChange(topics, listener) {
  const subscription = { topics, listener };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

export function announce(changed) {
  const concerns = (topics) =>
    topics.some((topic) => changed.includes(topic) || changed.includes(EVERYTHING));
  for (const { topics, listener } of subscriptions) {
    if (concerns(topics)) listener(concerns);
  }
}

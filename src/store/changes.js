// Writes announce topics, such as 'tasks'; screens and the reminder engine listen for theirs.
const subscriptions = new Set();

export function onChange(topics, listener) {
  const subscription = { topics, listener };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

export function announce(changed) {
  for (const { topics, listener } of subscriptions) {
    if (topics.some((topic) => changed.includes(topic))) listener();
  }
}

/** Android says "denied" before its first prompt too, so `canAskAgain` tells a refusal from a question not yet asked. */
export function toPermission({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

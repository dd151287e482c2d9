/** A system permission. `state` is 'unasked', 'granted' or 'denied'; `answer` is what the prompt will get. */
export function createPermission({ unaskedStatus }) {
  const permission = {
    reset: () => Object.assign(permission, { state: 'granted', answer: 'granted', promptCount: 0 }),

    read: async () => ({
      status: permission.state === 'unasked' ? unaskedStatus : permission.state,
      canAskAgain: permission.state !== 'denied',
    }),

    prompt() {
      if (permission.state === 'unasked') {
        permission.promptCount += 1;
        permission.state = permission.answer;
      }
      return permission.read();
    },
  };
  return permission.reset();
}

// A warning or an error on the console fails the test, unless the test takes it as expected.
import { format } from 'node:util';

let lines = [];

export const logged = {
  start() {
    lines = [];
    for (const level of ['error', 'warn']) {
      jest.spyOn(console, level).mockImplementation((...parts) => lines.push(format(...parts)));
    }
  },

  /** Returns what was logged so far, as one text, and forgets it. */
  take: () => lines.splice(0).join('\n'),

  expectNothingLeft: () => expect(logged.take()).toBe(''),
};

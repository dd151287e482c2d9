// Random changes to a daily series, against a plain table of what each day should hold.
import * as fc from 'fast-check';
import { deleteEvent, readEvent } from '../../src/services/calendar/events';
import { readCalendarWeek } from '../../src/services/calendar/weeks';
import { LAST_DAY, weekFrom } from '../../src/utils/days';
import { reinstall } from '../support/process';
import { MONDAY, openDatabase, storeEvent } from '../support/records';

const anyChange = fc.record({
  index: fc.nat(6),
  scope: fc.constantFrom('one', 'later'),
  edit: fc.constantFrom(null, { title: 'B' }, { title: 'C' }, { startTime: '08:00' }, { startTime: '09:30' }),
});

const readWeek = async () =>
  (await readCalendarWeek(MONDAY, { zone: 'Europe/Paris' })).days.map(({ timed }) => timed);

test('a change reaches its own day, or that day and the later ones, and never an earlier one', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyChange, { maxLength: 8 }), async (changes) => {
      await reinstall();
      await openDatabase();
      await storeEvent('A', { startDate: MONDAY, recurrence: 'daily' });
      let days = weekFrom(MONDAY).map((startDate) => [{ title: 'A', startDate, startTime: '14:00' }]);

      for (const { index, scope, edit } of changes) {
        const [[part], [shown]] = [(await readWeek())[index], days[index]];
        if (!part || Object.entries(edit ?? {}).some(([key, value]) => shown[key] === value)) continue;
        const opened = await readEvent(part.occurrence.key);
        const { recurrence, until } = opened;
        const draft = { ...shown, ...edit, recurrence, until: until === LAST_DAY ? '' : until };
        await (edit
          ? storeEvent(draft.title, draft, part.occurrence.key, scope)
          : deleteEvent(opened, scope));

        const reaches = (other) =>
          other === index || (other > index && scope === 'later' && recurrence !== 'none');
        days = days.map((day, other) =>
          reaches(other) ? day.flatMap((event) => (edit ? { ...event, ...edit } : [])) : day,
        );
        expect(await readWeek()).toMatchObject(
          days.map((day) => day.map(({ title, startTime }) => ({ startTime, occurrence: { title } }))),
        );
      }
    }),
    { numRuns: 40 },
  );
});

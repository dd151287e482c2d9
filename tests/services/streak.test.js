import { readStreakBefore } from '../../src/services/tasks/streak';
import { disk } from '../fakes/sqlite';
import { openDatabase, TODAY } from '../support/records';

test.each([396, 397, 398, 399, 400, 401, 402, 799, 800, 801, 1500])(
  'a streak of %d days is counted whole, and no further',
  async (days) => {
    await openDatabase();
    disk.exec(`WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 1600)
             INSERT INTO tasks (id, title, date, position, done, doneAt)
             SELECT n, n, date('${TODAY}', -n || ' days'), n, 1, 0 FROM numbers WHERE n - ${days} NOT IN (1, 2, 3)`);
    expect(await readStreakBefore(TODAY)).toBe(days);
  },
);

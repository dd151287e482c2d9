// The profile holds today's kcal target. Each one that it replaced is kept with the last day on which it held.
import { addDays } from '../utils/days';

/** A function from any day since `firstDay` to the target that it had. */
export async function selectTargets(db, firstDay, { today, profile }) {
  const past = await db.all('SELECT * FROM pastTargets WHERE lastDay >= ? ORDER BY lastDay', firstDay);
  return (day) => past.find(({ lastDay }) => day <= lastDay && day < today)?.kcal ?? profile.dailyKcalTarget;
}

/** Before the profile's target changes: lets the days up to yesterday keep theirs. */
export async function keepPastTarget(db, { today, profile }) {
  const lastDay = addDays(today, -1);
  const targetOn = await selectTargets(db, lastDay, { today, profile });
  await db.run('DELETE FROM pastTargets WHERE lastDay >= ?', lastDay);
  await db.insert('pastTargets', { lastDay, kcal: targetOn(lastDay) });
}

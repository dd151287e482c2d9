// A session is a workout planned in a morning or evening slot. One that is done has its own name and kcal, and
// outlives its workout: its slot is then empty, and the dashboard still counts it.
import { defineQuery, write } from '../store/database';
import { sundayOf } from '../utils/days';
import { kcalBurnedBy } from '../utils/rules/calories';
import { parseDraft } from './schemas/fields';
import { sessionSchema } from './schemas/sport';

export const SESSIONS_WITH_WORKOUT = 'sportPlans LEFT JOIN workouts ON workouts.id = workoutId';

const SELECT_SESSIONS = `
  SELECT sportPlans.*, coalesce(doneName, name) AS name, durationMin, intensity, workoutId IS NULL AS isHistory
  FROM ${SESSIONS_WITH_WORKOUT}`;

const NOT_DONE = { done: false, doneName: null, kcalBurned: null };

export const selectSessions = (db, firstDay, lastDay) =>
  db.all(`${SELECT_SESSIONS} WHERE date BETWEEN ? AND ?`, firstDay, lastDay);

export const readSportWeek = defineQuery(['sessions'], async (db, monday) => ({
  monday,
  sessions: await selectSessions(db, monday, sundayOf(monday)),
}));

/** Another workout makes a new session, which is not done; the same workout changes nothing. */
export async function planSession({ date, slot }, draft) {
  const { workoutId } = parseDraft(sessionSchema, draft);
  await write(['sessions'], async (db) => {
    const before = await db.first('SELECT * FROM sportPlans WHERE date = ? AND slot = ?', date, slot);
    if (before?.workoutId === workoutId) return;
    await db.save('sportPlans', before?.id, { date, slot, workoutId, ...NOT_DONE });
  });
}

export const clearSession = ({ date, slot }) =>
  write(['sessions'], (db) => db.run('DELETE FROM sportPlans WHERE date = ? AND slot = ?', date, slot));

export const toggleSessionDone = (id) =>
  write(['sessions'], async (db) => {
    const session = await db.first(`${SELECT_SESSIONS} WHERE sportPlans.id = ?`, id);
    const record = { done: true, doneName: session.name, kcalBurned: kcalBurnedBy(session) };
    await db.update('sportPlans', id, session.done ? NOT_DONE : record);
  });

import { defineQuery, write } from '../store/database';
import { childRows } from './childRows';
import { parseDraft } from './schemas/fields';
import { workoutSchema } from './schemas/sport';
import { searchByName, withSearchName } from './search';

const TOPICS = ['workouts', 'sessions'];

const workoutExercises = childRows('exercises', 'workoutId');

export const readWorkouts = searchByName('workouts');

export const readWorkout = defineQuery([], async (db, id) => {
  const workout = await db.find('workouts', id);
  return workout && { ...workout, exercises: await workoutExercises.select(db, id) };
});

export const countSessions = defineQuery([], async (db, id) => {
  const { count } = await db.first('SELECT count(*) AS count FROM sportPlans WHERE workoutId = ?', id);
  return count;
});

export async function saveWorkout(draft, id) {
  const { exercises, ...workout } = parseDraft(workoutSchema, draft);
  return write(TOPICS, async (db) => {
    const workoutId = await db.save('workouts', id, withSearchName(workout));
    await workoutExercises.replace(db, workoutId, exercises);
    return workoutId;
  });
}

export const deleteWorkout = (id) =>
  write(TOPICS, async (db) => {
    await db.run('DELETE FROM sportPlans WHERE workoutId = ? AND NOT done', id);
    await db.remove('workouts', id);
  });

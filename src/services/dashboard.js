import { defineQuery } from '../store/database';
import { weekFrom } from '../utils/days';
import { dayFigures, weekAverages } from '../utils/rules/calories';
import { selectMeals } from './meals';
import { selectOtherFood } from './otherFood';
import { selectProfile } from './profile';
import { selectSessions } from './sessions';
import { selectTargets } from './targets';
import { selectWeekProgress } from './tasks/days';
import { TASK_ROWS } from './tasks/topics';
import { selectWeights } from './weights';

const TOPICS = ['profile', 'meals', 'otherFood', 'sessions', 'weights', ...TASK_ROWS];

/** The figures of each of `days`, which follow one another. */
async function selectFigures(db, days, { today, profile }) {
  const [targetOn, ...lists] = await Promise.all([
    selectTargets(db, days[0], { today, profile }),
    ...[selectMeals, selectOtherFood, selectSessions].map((select) => select(db, days[0], days.at(-1))),
  ]);
  return days.map((date) => {
    const [meals, otherFood, sessions] = lists.map((rows) => rows.filter((row) => row.date === date));
    return dayFigures({ date, today, target: targetOn(date), meals, otherFood, sessions });
  });
}

export const readDashboard = defineQuery(TOPICS, async (db, monday, { today }) => {
  const profile = await selectProfile(db);
  const [figures, progress, [todaysFigures], todaysMeals, [latestWeight = null]] = await Promise.all([
    selectFigures(db, weekFrom(monday), { today, profile }),
    selectWeekProgress(db, monday),
    selectFigures(db, [today], { today, profile }),
    selectMeals(db, today, today),
    selectWeights(db, 1),
  ]);
  const days = figures.map((day, index) => ({ ...day, tasksDone: progress[index].doneCount }));
  return {
    monday,
    profile,
    days,
    averages: weekAverages(days, today),
    todaysMeals,
    todaysFigures,
    latestWeight,
  };
});

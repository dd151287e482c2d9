import { defineQuery } from '../store/database';
import { sundayOf } from '../utils/days';
import { dayFigures, weekAverages } from '../utils/rules/calories';
import { selectMeals } from './meals';
import { selectProfile } from './profile';
import { selectSessions } from './sessions';
import { selectWeekProgress } from './tasks/days';
import { TASK_ROWS } from './tasks/topics';
import { selectWeights } from './weights';

const TOPICS = ['profile', 'meals', 'sessions', 'weights', ...TASK_ROWS];

export const readDashboard = defineQuery(TOPICS, async (db, monday, { today }) => {
  const profile = await selectProfile(db);
  const figuresOn = (date, meals, sessions) =>
    dayFigures({
      date,
      today,
      target: profile.dailyKcalTarget,
      meals: meals.filter((meal) => meal.date === date),
      sessions: sessions.filter((session) => session.date === date),
    });

  const meals = await selectMeals(db, monday, sundayOf(monday));
  const sessions = await selectSessions(db, monday, sundayOf(monday));
  const days = (await selectWeekProgress(db, monday)).map(({ date, doneCount }) => ({
    ...figuresOn(date, meals, sessions),
    tasksDone: doneCount,
  }));
  const todaysMeals = await selectMeals(db, today, today);
  const [latestWeight = null] = await selectWeights(db, 1);

  return {
    monday,
    profile,
    days,
    averages: weekAverages(days, today),
    todaysMeals,
    todaysFigures: figuresOn(today, todaysMeals, await selectSessions(db, today, today)),
    latestWeight,
  };
});

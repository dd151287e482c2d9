import { sum } from '../numbers';

export const MEAL_SLOTS = ['lunch', 'dinner'];
export const SPORT_SLOTS = ['morning', 'evening'];
export const MAX_EXERCISES = 100;

const KCAL_PER_MINUTE = { low: 4, medium: 7, high: 10 };
export const INTENSITIES = Object.keys(KCAL_PER_MINUTE);

export const kcalBurnedBy = ({ durationMin, intensity }) => durationMin * KCAL_PER_MINUTE[intensity];

export const slotTime = (slot, profile) => (slot === 'morning' ? profile.morningTime : profile.eveningTime);

export const isEaten = (meal, today) => meal.eaten || meal.date < today;

/** One day's figures, from its meals and sessions. A meal is one serving, however many people share it. */
export function dayFigures({ date, meals, sessions, target, today }) {
  const eatenMeals = meals.filter((meal) => isEaten(meal, today));
  const doneSessions = sessions.filter((session) => session.done);
  const eaten = sum(eatenMeals.map((meal) => meal.kcalPerServing));
  const burned = sum(doneSessions.map((session) => session.kcalBurned));
  return {
    date,
    planned: sum(meals.map((meal) => meal.kcalPerServing)),
    eaten,
    burned,
    target,
    balance: eaten - burned - target,
    workoutsDone: doneSessions.length,
    // A day with nothing recorded is unknown, not a day of fasting.
    isLogged: date <= today && eatenMeals.length + doneSessions.length > 0,
  };
}

const averageOf = (days, key) => ({
  average: days.length > 0 ? sum(days.map((day) => day[key])) / days.length : null,
  dayCount: days.length,
});

/** Calories are averaged over the logged days; workouts and tasks over the days that have begun. */
export function weekAverages(days, today) {
  const logged = days.filter((day) => day.isLogged);
  const begun = days.filter((day) => day.date <= today);
  return {
    kcalIn: averageOf(logged, 'eaten'),
    kcalOut: averageOf(logged, 'burned'),
    workouts: averageOf(begun, 'workoutsDone'),
    tasks: averageOf(begun, 'tasksDone'),
  };
}

import { sum } from '../numbers';

export const MEAL_SLOTS = ['lunch', 'dinner'];
export const SPORT_SLOTS = ['morning', 'evening'];
export const MAX_EXERCISES = 100;

const KCAL_PER_MINUTE = { low: 4, medium: 7, high: 10 };
export const INTENSITIES = Object.keys(KCAL_PER_MINUTE);

export const kcalBurnedBy = ({ durationMin, intensity }) => durationMin * KCAL_PER_MINUTE[intensity];

export const slotTime = (slot, profile) => (slot === 'morning' ? profile.morningTime : profile.eveningTime);

export const isEaten = (meal, today) => meal.eaten || (meal.date < today && !meal.isHistory);

const kcalOf = (food) => sum(food.map(({ kcal }) => kcal));

/** 'finished', 'unfinished' for today, or 'unknown': a day with no food recorded is not a day of fasting. */
function stateOf(date, today, hasFood) {
  if (!hasFood || date > today) return 'unknown';
  return date < today ? 'finished' : 'unfinished';
}

/** One day's figures. A meal is one serving, however many people share it. */
export function dayFigures({ date, meals, otherFood, sessions, target, today }) {
  const food = [...meals.filter((meal) => isEaten(meal, today)), ...otherFood];
  const doneSessions = sessions.filter((session) => session.done);
  const eaten = kcalOf(food);
  const burned = sum(doneSessions.map((session) => session.kcalBurned));
  return {
    date,
    state: stateOf(date, today, food.length > 0),
    planned: kcalOf(meals.filter((meal) => meal.eaten || !meal.isHistory)),
    other: kcalOf(otherFood),
    eaten,
    burned,
    target,
    balance: eaten - burned - target,
    workoutsDone: doneSessions.length,
  };
}

function averageOf(days, key) {
  const total = sum(days.map((day) => day[key]));
  return { total, dayCount: days.length, average: days.length > 0 ? total / days.length : null };
}

/** Intake is averaged over the finished days that have food, and the rest over the days that have begun. */
export function weekAverages(days, today) {
  const finished = days.filter(({ state }) => state === 'finished');
  const begun = days.filter(({ date }) => date <= today);
  return {
    kcalIn: averageOf(finished, 'eaten'),
    kcalOut: averageOf(begun, 'burned'),
    workouts: averageOf(begun, 'workoutsDone'),
    tasks: averageOf(begun, 'tasksDone'),
  };
}

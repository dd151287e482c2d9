// Stores records through the app's own services, for tests whose subject lies further on.
import { readEvent, saveEvent } from '../../src/services/calendar/events';
import { saveDream } from '../../src/services/dreams';
import { planMeal } from '../../src/services/meals';
import { readProfile, saveProfile } from '../../src/services/profile';
import { saveQuest } from '../../src/services/quests';
import { saveRecipe } from '../../src/services/recipes';
import { planSession } from '../../src/services/sessions';
import { readTask, saveTask } from '../../src/services/tasks/saving';
import { saveWorkout } from '../../src/services/workouts';
import { PLAIN_REPEAT } from '../../src/utils/rules/repeat';

export const openDatabase = readProfile;

export const TODAY = '2027-01-06';
export const MONDAY = '2027-01-04';

const BLANK_TASK = {
  date: TODAY,
  time: '',
  reminderMin: null,
  keepsReminding: false,
  important: false,
  note: '',
};

export const taskDraft = (title, { repeat, ...fields } = {}) => ({
  ...BLANK_TASK,
  title,
  repeat: repeat ? { ...PLAIN_REPEAT, ...repeat } : null,
  ...fields,
});

export const DAILY = { repeat: { unit: 'day' } };

export const storeTask = async (title, fields, id, scope = 'one') =>
  (await saveTask(taskDraft(title, fields), id && (await readTask(id)), async () => scope)).id;

export const storeQuest = (title, difficulty, id) => saveQuest({ title, difficulty, description: '' }, id);

export const storeDream = (title, fields, id) =>
  saveDream({ title, horizon: 'short', note: '', links: [], ...fields }, id);

export const storeEvent = async (title, fields, key, scope = 'later') =>
  saveEvent(
    {
      title,
      allDay: false,
      startDate: TODAY,
      startTime: '14:00',
      endDate: fields?.startDate ?? TODAY,
      endTime: '15:00',
      recurrence: 'none',
      until: '',
      reminderMin: null,
      deviceCalendarId: null,
      ...fields,
    },
    key && (await readEvent(key)),
    async () => scope,
  );

/** Each ingredient is [name, quantity, unit]. */
export const storeRecipe = (name, { base = 2, kcal = 600, ingredients = [] } = {}, id) =>
  saveRecipe(
    {
      name,
      baseServings: String(base),
      kcalPerServing: String(kcal),
      ingredients: ingredients.map(([what, quantity, unit]) => ({
        name: what,
        quantity: String(quantity),
        unit,
      })),
    },
    id,
  );

export const storeMeal = (date, slot, recipeId, people = 2) =>
  planMeal({ date, slot }, { recipeId, people: String(people), eaten: false });

export const storeWorkout = (name, fields, id) =>
  saveWorkout({ name, durationMin: '30', intensity: 'high', exercises: [], ...fields }, id);

export const storeSession = (date, slot, workoutId) => planSession({ date, slot }, { workoutId });

export const storeGoal = (goalType, startWeightKg, targetWeightKg, fields) =>
  saveProfile({
    goalType,
    startWeightKg,
    targetWeightKg,
    dailyKcalTarget: '2000',
    defaultPeople: '1',
    morningTime: '07:00',
    eveningTime: '18:00',
    ...fields,
  });

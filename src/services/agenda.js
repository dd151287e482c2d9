import { defineQuery } from '../store/database';
import { slotTime } from '../utils/rules/calories';
import { layOutDay } from '../utils/rules/weekLayout';
import { selectOccurrences } from './calendar/weeks';
import { selectMeals } from './meals';
import { selectProfile } from './profile';
import { selectSessions } from './sessions';

const isPlanned = ({ isHistory }) => !isHistory;

/** What a day holds besides its tasks. */
export const readAgenda = defineQuery(
  ['events', 'sessions', 'meals', 'profile'],
  async (db, day, { zone }) => {
    const [occurrences, sessions, meals, profile] = await Promise.all([
      selectOccurrences(db, day, day, zone),
      selectSessions(db, day, day),
      selectMeals(db, day, day),
      selectProfile(db),
    ]);
    return {
      events: layOutDay(day, occurrences, zone),
      sessions: sessions
        .filter(isPlanned)
        .map((session) => ({ ...session, time: slotTime(session.slot, profile) })),
      meals: meals.filter(isPlanned),
    };
  },
);

import { slotTime } from '../../utils/rules/calories';
import { instantAt } from '../../utils/zones';
import { SESSIONS_WITH_WORKOUT } from '../sessions';
import { selectNearestRows } from './nearestRows';

const OPEN_SESSIONS = {
  columns: 'sportPlans.id, date, slot, name',
  from: SESSIONS_WITH_WORKOUT,
  where: 'done = 0',
  dayColumn: 'date',
};

export const sportReminders = {
  kind: 'sport',
  table: 'sportPlans',
  topics: ['sessions'],
  setting: 'notifSport',

  async candidates(db, { zone, today, profile }) {
    const sessions = await selectNearestRows(db, OPEN_SESSIONS, today);
    return sessions.map(({ id, date, slot, name }) => {
      const time = slotTime(slot, profile);
      return {
        id: `sport/${id}/${time}`,
        itemId: id,
        title: name,
        day: date,
        time,
        fireAt: instantAt(date, time, zone),
      };
    });
  },

  isCurrent: async (db, { itemId }) => (await db.find('sportPlans', itemId))?.done === false,
};

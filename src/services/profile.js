import { defineQuery, write } from '../store/database';
import { readMoment } from '../store/moment';
import { usePreferences } from '../store/preferences';
import { parseDraft } from './schemas/fields';
import { profileSchema } from './schemas/profile';
import { keepPastTarget } from './targets';

const PROFILE_ID = 1;

export const selectProfile = (db) => db.find('profile', PROFILE_ID);

export const readProfile = defineQuery(['profile'], selectProfile);

/** Stores settings that come from a switch or a choice, and so need no parsing. */
export const changeProfile = (fields) => write(['profile'], (db) => db.update('profile', PROFILE_ID, fields));

export async function saveProfile(draft) {
  const fields = parseDraft(profileSchema, draft);
  await write(['profile'], async (db) => {
    const profile = await selectProfile(db);
    // The target that onboarding replaces was never the person's own.
    if (usePreferences.getState().onboarded && fields.dailyKcalTarget !== profile.dailyKcalTarget) {
      await keepPastTarget(db, { today: readMoment().today, profile });
    }
    await db.update('profile', PROFILE_ID, fields);
  });
}

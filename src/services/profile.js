import { defineQuery, write } from '../store/database';
import { parseDraft } from './schemas/fields';
import { profileSchema } from './schemas/profile';

const PROFILE_ID = 1;

export const selectProfile = (db) => db.find('profile', PROFILE_ID);

export const readProfile = defineQuery(['profile'], selectProfile);

/** Stores settings that come from a switch or a choice, and so need no parsing. */
export const changeProfile = (fields) => write(['profile'], (db) => db.update('profile', PROFILE_ID, fields));

export const saveProfile = async (draft) => changeProfile(parseDraft(profileSchema, draft));

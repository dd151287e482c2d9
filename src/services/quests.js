import { defineQuery, write } from '../store/database';
import { readNow } from '../utils/clock';
import { QUEST_XP } from '../utils/rules/xp';
import { selectProfile } from './profile';
import { parseDraft } from './schemas/fields';
import { questSchema } from './schemas/quest';

export const readQuests = defineQuery(['quests'], async (db, status, limit) => ({
  status,
  totalXp: (await selectProfile(db)).totalXp,
  rows: await db.all(
    `SELECT id, title, difficulty, status, xp, substr(description, 1, 200) AS summary FROM quests
     WHERE status = ? ORDER BY completedAt DESC, createdAt DESC LIMIT ?`,
    status,
    limit,
  ),
}));

export const readQuest = defineQuery([], (db, id) => db.find('quests', id));

export async function saveQuest(draft, id) {
  const { difficulty, ...texts } = parseDraft(questSchema, draft);
  return write(['quests'], async (db) => {
    // What was awarded must be what a reopening takes back.
    const isCompleted = id && (await db.find('quests', id))?.status === 'completed';
    const reward = isCompleted ? {} : { difficulty, xp: QUEST_XP[difficulty] };
    return db.save('quests', id, { ...texts, ...reward }, { createdAt: readNow() });
  });
}

/** Resolves to the XP moved, which is 0 when the quest already had this status: a double tap counts once. */
const changeStatus = (id, { status, completedAt, sign }) =>
  write(['quests'], async (db) => {
    const quest = await db.first(
      'UPDATE quests SET status = ?1, completedAt = ?2 WHERE id = ?3 AND status <> ?1 RETURNING xp',
      status,
      completedAt,
      id,
    );
    if (!quest) return 0;
    await db.run('UPDATE profile SET totalXp = max(0, totalXp + ?)', sign * quest.xp);
    return quest.xp;
  });

export const completeQuest = (id) =>
  changeStatus(id, { status: 'completed', completedAt: readNow(), sign: 1 });

export const reopenQuest = (id) => changeStatus(id, { status: 'active', completedAt: null, sign: -1 });

export const deleteQuest = (id) => write(['quests'], (db) => db.remove('quests', id));

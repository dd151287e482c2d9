export const QUEST_XP = { easy: 10, medium: 25, hard: 50 };
export const DIFFICULTIES = Object.keys(QUEST_XP);

const XP_PER_LEVEL = 100;

export function levelOf(totalXp) {
  const earned = totalXp % XP_PER_LEVEL;
  return {
    level: Math.floor(totalXp / XP_PER_LEVEL) + 1,
    percent: (100 * earned) / XP_PER_LEVEL,
    xpToNext: XP_PER_LEVEL - earned,
  };
}

/** The first of `count` new positions. None is reused, so a task brought back by Undo finds its own place free. */
export async function takePositions(db, count) {
  const { lastTaskPosition } = await db.first(
    'UPDATE profile SET lastTaskPosition = lastTaskPosition + ? RETURNING lastTaskPosition',
    count,
  );
  return lastTaskPosition - count + 1;
}

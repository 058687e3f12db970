export async function hasGames(db, sessionId) {
  const game = await db
    .selectFrom('games')
    .select('id')
    .where('sessionId', '=', sessionId)
    .limit(1)
    .executeTakeFirst();
  return Boolean(game);
}

// A board device may be offline, with results that the server has not heard of.
export const mayHoldResults = async (db, night) =>
  night.boardDeviceId !== null || hasGames(db, night.id);

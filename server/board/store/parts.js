import {prepared, preparedUpsert} from './prepared.js';
import {isRegistered} from './roster.js';

const KEY = ['sessionId', 'id'];

const writePlayer = preparedUpsert('attendance', {
  key: KEY,
  kept: ['userId', 'addedAtRev'],
  updated: ['name', 'state', 'checkedInAt', 'data'],
});

const writeGame = preparedUpsert('games', {
  key: KEY,
  kept: ['addedAtRev'],
  updated: ['data'],
});

const removerFrom = table =>
  prepared(KEY, (db, key) => db.deleteFrom(table).where(eb => eb.and(key)));

const [removePlayer, removeGame] = ['attendance', 'games'].map(removerFrom);

const updatePlayer = (trx, key, columns) =>
  trx
    .updateTable('attendance')
    .set(columns)
    .where(eb => eb.and(key))
    .execute();

export const saveOwnChoice = (trx, sessionId, id) =>
  updatePlayer(trx, {sessionId, id}, {ownChoice: 1});

export async function savePlayers(trx, {sessionId, rev}, changes) {
  for (const [was, player] of changes) {
    const {id} = player ?? was;
    if (!player) {
      await removePlayer(trx, {sessionId, id});
      continue;
    }
    await writePlayer(trx, {
      sessionId,
      id,
      userId: isRegistered(player) ? id : null,
      addedAtRev: rev,
      name: player.name,
      state: player.state,
      checkedInAt: player.checkedInAt,
      data: JSON.stringify(player),
    });
    if (player.former) {
      await updatePlayer(trx, {sessionId, id}, {userId: null});
    }
  }
}

export async function saveGames(trx, {sessionId, rev}, changes) {
  for (const [was, game] of changes) {
    await (game
      ? writeGame(trx, {
          sessionId,
          id: game.id,
          addedAtRev: rev,
          data: JSON.stringify(game),
        })
      : removeGame(trx, {sessionId, id: was.id}));
  }
}

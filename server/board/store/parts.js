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

const playerSetter = columns =>
  prepared(KEY, (db, key) =>
    db
      .updateTable('attendance')
      .set(columns)
      .where(eb => eb.and(key)),
  );

const markOwnChoice = playerSetter({ownChoice: 1});
const unlinkAccount = playerSetter({userId: null});

export const saveOwnChoice = (storage, sessionId, id) =>
  markOwnChoice(storage, {sessionId, id});

export function savePlayers(storage, {sessionId, rev}, changes) {
  for (const [was, player] of changes) {
    const {id} = player ?? was;
    if (!player) {
      removePlayer(storage, {sessionId, id});
      continue;
    }
    writePlayer(storage, {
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
      unlinkAccount(storage, {sessionId, id});
    }
  }
}

export function saveGames(storage, {sessionId, rev}, changes) {
  for (const [was, game] of changes) {
    if (game) {
      const data = JSON.stringify(game);
      writeGame(storage, {sessionId, id: game.id, addedAtRev: rev, data});
    } else {
      removeGame(storage, {sessionId, id: was.id});
    }
  }
}

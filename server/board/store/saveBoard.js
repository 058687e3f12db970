import {nextDeadline} from '../../../rules/index.js';
import {changedGames, changedPlayers} from './changes.js';
import {saveMemberships} from './memberships.js';
import {preparedUpsert} from './prepared.js';
import {saveResults} from './results.js';
import {isRegistered} from './roster.js';
import {saveSession} from './session.js';

const writeBoard = preparedUpsert('boards', {
  key: ['sessionId'],
  updated: ['dueAt', 'data'],
});

const writePlayer = preparedUpsert('attendance', {
  key: ['sessionId', 'id'],
  kept: ['addedAtRev'],
  updated: ['userId', 'name', 'state', 'checkedInAt', 'data'],
});

const writeGame = preparedUpsert('games', {
  key: ['sessionId', 'id'],
  kept: ['addedAtRev'],
  updated: ['data'],
});

const playerColumns = player => ({
  userId: isRegistered(player) ? player.id : null,
  name: player.name,
  state: player.state,
  checkedInAt: player.checkedInAt ?? null,
});

async function saveParts(trx, board, table, changes, write, columnsOf) {
  const {sessionId, rev} = board;
  for (const [was, part] of changes) {
    await (part
      ? write(trx, {
          ...columnsOf?.(part),
          sessionId,
          id: part.id,
          addedAtRev: rev,
          data: JSON.stringify(part),
        })
      : trx
          .deleteFrom(table)
          .where(eb => eb.and({sessionId, id: was.id}))
          .execute());
  }
}

// Writes only the rows that differ between two boards.
export async function saveBoard(trx, session, before, after) {
  const {players: _, games: __, members, keepApart, ...rest} = after;
  const players = changedPlayers(before, after);
  const games = changedGames(before, after);
  const dueAt = nextDeadline(after, 'server');
  await writeBoard(trx, {
    sessionId: session.id,
    dueAt: dueAt === null ? null : new Date(dueAt).toISOString(),
    data: JSON.stringify(rest),
  });
  await saveParts(
    trx,
    after,
    'attendance',
    players,
    writePlayer,
    playerColumns,
  );
  await saveParts(trx, after, 'games', games, writeGame);
  await saveResults(trx, after, games);
  await saveMemberships(trx, session, players);
  await saveSession(trx, before, after);
}

export const saveReplacedDevice = (trx, sessionId, replacedDeviceId) =>
  trx
    .updateTable('boards')
    .set({replacedDeviceId})
    .where('sessionId', '=', sessionId)
    .execute();

export const saveOwnChoice = (trx, sessionId, userId) =>
  trx
    .updateTable('attendance')
    .set({ownChoice: 1})
    .where(eb => eb.and({sessionId, id: userId}))
    .execute();

import {nextDeadline} from '../../../rules/index.js';
import {toIso} from '../../../rules/time.js';
import {changedGames, changedPlayers} from './changes.js';
import {saveMemberships} from './memberships.js';
import {saveGames, savePlayers} from './parts.js';
import {prepared, preparedUpsert} from './prepared.js';
import {saveResults} from './results.js';
import {saveSession} from './session.js';

const writeBoard = preparedUpsert('boards', {
  key: ['sessionId'],
  updated: ['data'],
});

const writeDueAt = prepared(['sessionId', 'dueAt'], (db, {sessionId, dueAt}) =>
  db.updateTable('boards').set({dueAt}).where('sessionId', '=', sessionId),
);

const STORED_APART = {
  players: undefined,
  games: undefined,
  members: undefined,
  keepApart: undefined,
};

// Writes only the rows that differ between two boards.
export async function saveBoard(trx, session, before, after) {
  const sessionId = session.id;
  await writeBoard(trx, {
    sessionId,
    data: JSON.stringify({...after, ...STORED_APART}),
  });
  const due = nextDeadline(after, 'server');
  if (before.rev === 0 || due !== nextDeadline(before, 'server')) {
    await writeDueAt(trx, {
      sessionId,
      dueAt: due === null ? null : toIso(due),
    });
  }
  const players = changedPlayers(before, after);
  const games = changedGames(before, after);
  await savePlayers(trx, after, players);
  await saveGames(trx, after, games);
  await saveResults(trx, after, games);
  await saveMemberships(trx, session, players);
  await saveSession(trx, before, after, players);
}

export const saveReplacedDevice = (trx, sessionId, replacedDeviceId) =>
  trx
    .updateTable('boards')
    .set({replacedDeviceId})
    .where('sessionId', '=', sessionId)
    .execute();

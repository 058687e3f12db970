import assert from 'node:assert/strict';
import {test} from 'node:test';
import {see} from '../support/actions.js';
import {useStage} from '../support/stage.js';
import {banner, card, pick, score, seePicker, seeQueue} from './moves.js';
import {NAMES, openNight} from './night.js';

const stage = useStage();

const COURTS = 3;
const GAMES = 25;

test('20 players play 25 games on 3 courts, through a server restart', async () => {
  const night = await openNight(stage, {
    players: 20,
    courtCount: COURTS,
    phones: ['Tom'],
  });
  const tablet = await night.boardTablet({reducedMotion: 'reduce'});
  const phone = await night.phone(night.users.Tom, {reducedMotion: 'reduce'});

  // The test keeps its own wooden board, to hold the app's against.
  let queue = [...NAMES];
  const played = [];

  async function start(number) {
    const [picker, ...rest] = queue;
    const chosen = [0, 2, 4].map(step => rest[(number + step) % 7]);
    await seePicker(tablet, picker);
    await pick(tablet, ...chosen);
    await card(tablet).click();
    queue = rest.filter(name => !chosen.includes(name));
    played.push({
      court: (number % COURTS) + 1,
      sides: [[picker, chosen[0]], chosen.slice(1)],
    });
  }

  async function finish(number) {
    const game = played[number];
    const losing = number % 20;
    game.winner = number % 2 ? 'A' : 'B';
    game.scores = game.winner === 'A' ? [21, losing] : [losing, 21];
    await score(tablet, game.court, game.winner, losing);
    queue.push(...game.sides.flat());
  }

  for (let number = 0; number < GAMES + COURTS; number++) {
    if (number >= COURTS) {
      await finish(number - COURTS);
    }
    if (number === 13) {
      await stage.restartServer();
    }
    if (number < GAMES) {
      await start(number);
    }
  }

  await seeQueue(tablet, queue);
  await seeQueue(phone, queue);
  await see(banner(phone), queue[0]);

  // Read afresh from the database file, and not from a room in memory.
  await night.until(board => board.games[GAMES - 1]?.state === 'finished');
  await stage.restartServer();
  assert.deepEqual(await night.queue(), queue);
  assert.deepEqual(
    (await night.board()).games.map(game => ({
      court: game.courtNumber,
      sides: night.sidesOf(game),
      winner: game.winner,
      scores: [game.scoreA, game.scoreB],
    })),
    played,
  );
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {button, see, seeNo, tap} from '../support/actions.js';
import {useStage} from '../support/stage.js';
import {
  banner,
  card,
  countTaps,
  hear,
  myPlace,
  peg,
  pick,
  pickable,
  rail,
  score,
  seeCourt,
  seePicker,
  seeQueue,
  spoken,
} from './moves.js';
import {openNight} from './night.js';

const stage = useStage();

test('the head of the queue picks in four taps, and the hall hears of it', async () => {
  const night = await openNight(stage, {players: 8, phones: ['Hugo']});
  const tablet = await night.boardTablet();
  const phone = await night.phone(night.users.Hugo);
  await seePicker(phone, 'Ana');
  await night.send('editPlayer', {
    attendanceId: night.idOf('Eve'),
    sayAs: 'Eevee',
  });

  const taps = await countTaps(tablet, () =>
    pick(tablet, 'Cara', 'Eve', 'Gita'),
  );
  assert.equal(taps, 4);
  await see(card(tablet), 'Next to pick: Ben');
  for (const page of [tablet, phone]) {
    await seeCourt(page, 1, 'Ana & Cara', 'Eve & Gita');
    await seePicker(page, 'Ben');
  }
  const [game] = (await night.board()).games;
  assert.equal(game.pickedBy, night.idOf('Ana'));

  // Left alone, the card closes by itself, and only then is Ben called.
  await hear(tablet, 'Ben, your pick for court 2.');
  await card(tablet).waitFor({state: 'detached'});
  assert.deepEqual(await spoken(tablet), [
    'Court 1: Ana and Cara, against Eevee and Gita.',
    'Ben, your pick for court 2.',
  ]);
  assert.deepEqual(await spoken(phone), []);

  await tablet.reload();
  await seePicker(tablet, 'Ben');
  await tap(banner(tablet), 'Call');
  await see(phone, 'Calling Ben');
  await hear(tablet, 'Ben, please come to the board.');
  assert.equal((await spoken(tablet)).length, 1, 'no old news');

  await tablet.getByRole('switch', {name: 'Speak announcements'}).click();
  await pick(tablet, 'Dev', 'Finn', 'Hugo');
  await hear(phone, 'Court 2: Ben and Dev, against Finn and Hugo.');
  assert.equal((await spoken(tablet)).length, 1, 'speech is off');
});

test('a player picks on their own phone, from the first eight only', async () => {
  const night = await openNight(stage, {players: 10, phones: ['Ana', 'Cara']});
  const [ana, cara] = await Promise.all([
    night.phone(night.users.Ana),
    night.phone(night.users.Cara),
  ]);
  await see(myPlace(ana), 'Your pick!');
  await seePicker(cara, 'Ana');
  assert.equal(await rail(ana).getByRole('checkbox').count(), 7);
  assert.equal(await pickable(ana, 'Ines').count(), 0);
  assert.equal(await rail(cara).getByRole('checkbox').count(), 0);
  assert.equal(await button(cara, 'Skip turn').count(), 0);

  await button(ana, 'Side B: empty place').first().click();
  await pickable(ana, 'Cara').click();
  await see(myPlace(cara), 'Next on court 1');
  await pickable(ana, 'Ben').click();
  await tap(banner(ana), 'Side A: Ben');
  await pick(ana, 'Hugo', 'Dev');
  await seeCourt(cara, 1, 'Ana & Hugo', 'Cara & Dev');
  await see(myPlace(cara), "You're on court 1");

  await card(ana).click();
  await night.until(board => board.cardClosed === board.games[0].id);
  await score(cara, 1, 'B', 12);
  await see(myPlace(ana), 'Number 7 in the queue');
});

test('Skip turn, Away and Has left each pass the pick on', async () => {
  const night = await openNight(stage, {players: 7});
  const tablet = await night.boardTablet();
  await tap(banner(tablet), 'Skip turn');
  await seePicker(tablet, 'Ben');
  await tap(banner(tablet), 'Away');
  await seePicker(tablet, 'Ana');
  await peg(tablet, 'Ben, Away').waitFor();
  await tap(banner(tablet), 'Skip turn');
  await see(tablet, /Ana has already skipped/);
  await tap(banner(tablet), 'Has left');
  await seePicker(tablet, 'Cara');
  await seeQueue(tablet, ['Ben', 'Cara', 'Dev', 'Eve', 'Finn', 'Gita']);

  await pickable(tablet, 'Dev').click();
  await night.until(board => board.turn.sideA[1] === night.idOf('Dev'));
  await night.send('leave', {attendanceId: night.idOf('Dev')});
  await button(tablet, 'Side A: empty place').waitFor();
  await seeNo(rail(tablet), 'Dev');
});

test('the pick list flags recent partners and opponents', async () => {
  const night = await openNight(stage, {players: 4, courtCount: 1});
  await night.startGame();
  const [[, partner], opponents] = night.sidesOf(
    (await night.board()).games[0],
  );
  const tablet = await night.tablet();
  await score(tablet, 1, 'A', 5);
  await pickable(tablet, `${partner}, Recent partner`).waitFor();
  for (const name of opponents) {
    await pickable(tablet, `${name}, Recent opponent`).waitFor();
  }
});

test('in manual mode the host places anyone, and no clock runs', async () => {
  const night = await openNight(stage, {
    players: 12,
    pickMode: 'manual',
    format: 'singles',
  });
  const tablet = await night.tablet();
  await see(banner(tablet), 'Court 1 is free');
  assert.equal(await tablet.getByRole('timer').count(), 0);
  assert.ok(await button(tablet, 'Start').isDisabled());
  await pick(tablet, 'Liam', 'Ben');
  await seeCourt(tablet, 1, 'Liam', 'Ben');
  const {games} = await night.until(board => board.games.length === 1);
  assert.equal(games[0].pick, 'host');
});

test('a mixed night says who is missing, and offers an open game', async () => {
  const night = await openNight(stage, {
    format: 'mixed',
    players: [{name: 'Ana', gender: 'female'}, 'Ben', 'Dev', 'Finn'],
  });
  const tablet = await night.tablet();
  await see(banner(tablet), 'One more woman is needed.');
  assert.equal(await tablet.getByRole('timer').count(), 0);
  await tap(banner(tablet), 'Start open game');
  await see(tablet.getByTestId('court-1'), 'Open game');
  await night.until(board => board.games[0]?.open);
});

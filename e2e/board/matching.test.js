import assert from 'node:assert/strict';
import {test} from 'node:test';
import {agree, see, tap} from '../support/actions.js';
import {useStage} from '../support/stage.js';
import {banner, myPlace, pick, pickable, seeCourt, seeQueue} from './moves.js';
import {NAMES, openNight} from './night.js';

const stage = useStage();

test('a ladies game is picked on a phone from women behind the first eight', async () => {
  const men = NAMES.slice(1, 9);
  const women = ['Una', 'Vi', 'Wen'].map(name => ({name, gender: 'female'}));
  const night = await openNight(stage, {
    format: 'ladies',
    courtCount: 1,
    players: ['Ana', ...men, ...women],
    phones: ['Ana'],
  });
  await night.users.Ana.patch('/me', {gender: 'female'});
  const [tablet, phone] = await Promise.all([
    night.boardTablet(),
    night.phone(night.users.Ana),
  ]);

  await see(myPlace(phone), 'Your pick!');
  await pickable(phone, 'Una').waitFor();
  assert.equal(await pickable(phone, 'Ben').count(), 0);
  await pick(phone, 'Una', 'Vi', 'Wen');
  await seeCourt(tablet, 1, 'Ana & Una', 'Vi & Wen');
  await seeQueue(tablet, men);
});

test('the board’s own pick leaves out someone whom the first in line has blocked', async () => {
  const night = await openNight(stage, {
    pickMode: 'manual',
    courtCount: 1,
    players: 5,
    phones: ['Ana', 'Ben'],
  });
  const phone = await stage.open(
    night.users.Ana,
    `/profile/${night.idOf('Ben')}`,
  );
  await tap(phone, 'Block');
  await Promise.all([phone.waitForResponse('**/block'), agree(phone, 'Block')]);

  const tablet = await night.boardTablet();
  await night.send('editSettings', {pickMode: 'skill'});
  await tap(banner(tablet), 'Start now');
  await seeQueue(tablet, ['Ben']);
});

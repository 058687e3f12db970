import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ratingsOf} from '../../server/board/ratings.js';
import {finishedIn, goOffline, goOnline, hallFor, playOn} from './night.js';

test('a game stands when its player withdraws by phone before the tablet has sent their check-in', async t => {
  const hall = await hallFor(t, {guests: 3});
  const tablet = await hall.tablet();
  const zoe = await hall.addUser('Zoe');
  await hall.submit('join', {}, zoe);
  await hall.wait();
  await goOffline(hall, tablet);
  tablet.send('checkIn', {attendanceId: zoe.id});
  playOn(tablet);
  await hall.submit('unjoin', {}, zoe);

  await goOnline(hall, tablet);
  assert.equal(finishedIn(await hall.board()).length, 1);
  assert.deepEqual(await ratingsOf(hall.context.db, zoe.id), [
    {sport: 'badminton', rating: 984, games: 1},
  ]);
});

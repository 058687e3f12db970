import assert from 'node:assert/strict';
import {test} from 'node:test';
import {guestId} from '../games.js';
import {nextEvent, opOf} from '../sync/sockets.js';
import {joinBoard} from './roles.js';
import {ok} from '../api.js';
import {copyScene} from './scene.js';

async function setUp(t, role) {
  const scene = await copyScene();
  t.after(scene.api.close);
  const {socket, heard} = await joinBoard(
    scene,
    await scene.api.listen(),
    role,
    {deviceId: 'device-phone'},
  );
  t.after(() => socket.close());
  return {...scene, socket, heard};
}

const RIGHTS = {
  'a deputy': ({sessionId}) => `/sessions/${sessionId}/deputies`,
  "a club's host": ({clubId}) => `/clubs/${clubId}/hosts`,
};

for (const [right, listOf] of Object.entries(RIGHTS)) {
  test(`being ${right} starts and ends on a socket that stays open`, async t => {
    const scene = await setUp(t, 'player');
    const {users, socket, heard} = scene;
    const url = `${listOf(scene)}/${users.player.id}`;
    const setTier = () =>
      socket.emitWithAck(
        'op',
        opOf('setTier', {attendanceId: guestId(0), tier: 2}),
      );

    await ok(users.host.put(url));
    assert.equal((await setTier()).ok, true);
    assert.match(JSON.stringify(heard.splice(0)), /"tier"/);

    await ok(users.host.delete(url));
    await scene.send('setTier', {attendanceId: guestId(1), tier: 4});
    assert.equal((await setTier()).code, 'forbidden');
    const [lastState] = heard
      .filter(([event]) => event === 'board:state')
      .slice(-1);
    assert.doesNotMatch(
      JSON.stringify(heard.slice(heard.indexOf(lastState))),
      /"tier"|"checkInCode"/,
    );
  });
}

test("deleting an account closes that account's sockets", async t => {
  const {users, socket} = await setUp(t, 'deputy');
  const closed = nextEvent(socket, 'disconnect');
  await ok(users.deputy.delete('/me'));
  assert.equal(await closed, 'io server disconnect');
});

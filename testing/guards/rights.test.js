import assert from 'node:assert/strict';
import {test} from 'node:test';
import {payloadSchemas} from '../../rules/input/ops.js';
import {REFUSALS} from '../../rules/refusals/index.js';
import {BOARD_DEVICE} from '../sync/rows.js';
import {opOf} from '../sync/sockets.js';
import {listRoutes} from './listRoutes.js';
import {OP_TABLE} from './opTable.js';
import {ANYONE, joinBoard, standIn, STRANGERS} from './roles.js';
import {call, requestFor, ROUTE_TABLE} from './routeTable.js';
import {copyScene} from './scene.js';

const namesIn = table => [...new Set(table.map(([name]) => name))].sort();

// Everything stored, but for the record of each op's verdict.
const contentsOf = ({
  api: {
    context: {sqlite},
  },
}) =>
  JSON.stringify(
    sqlite
      .prepare(
        "select name from sqlite_schema where type = 'table' and name != 'ops'",
      )
      .pluck()
      .all()
      .map(table => sqlite.prepare(`select * from "${table}"`).all()),
  );

function assertDiscreet(scene, role, answer, isOwnSession = false) {
  const text = JSON.stringify(answer);
  const {user} = standIn(scene, role);
  const secrets = Object.values(scene.users)
    .filter(other => other !== user)
    .map(other => other.email);
  if ([...STRANGERS, 'signedOut', 'player'].includes(role) && !isOwnSession) {
    secrets.push(
      BOARD_DEVICE,
      `"${scene.checkInCode}"`,
      '"tier"',
      '"keepApart"',
    );
  }
  if ([...STRANGERS, 'signedOut'].includes(role)) {
    secrets.push('"female"');
  }
  assert.deepEqual(
    secrets.filter(secret => text.includes(secret)),
    [],
    `${role} was told`,
  );
}

// Each attempt answers 'allowed', 'denied', or a refusal that the row did not expect.
function outcomeOf(code, role) {
  const status = code === 'picker_must_play' ? 403 : REFUSALS[code].status;
  return status === (role === 'signedOut' ? 401 : 403) ? 'denied' : code;
}

async function tryRoute(scene, row, role) {
  const {user, deviceId} = standIn(scene, role);
  const request = await requestFor(row, scene, user);
  const before = contentsOf(scene);
  const headers = {...request.headers, 'x-device-id': deviceId};
  const {status, body} = await call(user, {...request, headers});
  assertDiscreet(scene, role, body, body.hostId === user.id);
  if (status < 300) {
    return 'allowed';
  }
  assert.ok(
    contentsOf(scene) === before,
    `${role}'s refusal changed something`,
  );
  return body.code === request.refusedAs
    ? 'allowed'
    : outcomeOf(body.code, role);
}

async function tryOp(scene, [type, , build], role) {
  const url = await scene.api.listen();
  // Players may pick only while the tablet is there.
  const tablet = await joinBoard(scene, url, 'board');
  const {socket, heard, refusal} =
    role === 'board' ? tablet : await joinBoard(scene, url, role);
  try {
    if (refusal) {
      return outcomeOf(refusal.code, role);
    }
    const op = {
      ...opOf(type, await build?.(scene)),
      at: scene.api.context.clock.now(),
    };
    const before = contentsOf(scene);
    const ack = await socket.emitWithAck('op', op);
    assertDiscreet(scene, role, [heard, ack]);
    if (ack.ok) {
      return 'allowed';
    }
    assert.ok(
      contentsOf(scene) === before,
      `${role}'s refusal changed something`,
    );
    return outcomeOf(ack.code, role);
  } finally {
    socket?.close();
    tablet.socket.close();
  }
}

test('the table has every route and every op', async () => {
  assert.deepEqual(namesIn(ROUTE_TABLE), (await listRoutes()).sort());
  assert.deepEqual(namesIn(OP_TABLE), Object.keys(payloadSchemas).sort());
});

for (const [table, attempt] of [
  [ROUTE_TABLE, tryRoute],
  [OP_TABLE, tryOp],
]) {
  for (const row of table) {
    const [name, allowed] = row;
    test(`${name} is for ${allowed.join(', ') || 'the server alone'}`, async () => {
      const [seen, expected] = [{}, {}];
      for (const role of ANYONE) {
        const scene = await copyScene();
        seen[role] = await attempt(scene, row, role).finally(scene.api.close);
        expected[role] = allowed.includes(role) ? 'allowed' : 'denied';
      }
      assert.deepEqual(seen, expected);
    });
  }
}

import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {call, requestFor, ROUTE_TABLE} from '../guards/routeTable.js';
import {asText, junk, mangled, samples} from './mangle.js';
import {sceneToFuzz} from './scene.js';

const REFUSAL_STATUSES = [401, 403, 404, 409, 413, 422, 429];

// Inputs that the rights table has no reason to send.
const MORE_ROWS = [
  ['GET /venues', [], () => ({query: {postcode: 'eh14 1bz', country: 'GB'}})],
  [
    'GET /sessions',
    [],
    ({venueId}) => ({query: {venueId, cursor: 'WzEsImEiXQ', sort: 'nearest'}}),
  ],
  [
    'GET /clubs',
    [],
    () => ({query: {lat: 90, lon: 180, cursor: 'WzEsImEiXQ', limit: 1}}),
  ],
  [
    'PATCH /sessions/:id',
    [],
    ({venueId}) => ({
      body: {
        scope: 'later',
        venueId,
        sport: 'badminton',
        format: 'doubles',
        courtCount: 2,
        levelMax: 'advanced',
        startsAt: '2027-01-12T19:00:00Z',
        endsAt: '2027-01-12T23:00:00Z',
      },
    }),
  ],
];

// An array becomes a repeated key, as in ?day=tue&day=thu.
const asQuery = query =>
  Object.entries(query ?? {}).flatMap(([key, value]) =>
    [value]
      .flat()
      .filter(item => item !== undefined)
      .map(item => [key, asText(item)]),
  );

function variantsOf(request, ids) {
  const replacement = junk([
    ids,
    request.query,
    Buffer.isBuffer(request.body) || request.body,
  ]);
  const variants = [
    fc
      .record({body: mangled(request.body, replacement).map(JSON.stringify)})
      .map(change => ({
        ...change,
        headers: {'content-type': 'application/json'},
      })),
    fc.record({query: mangled(request.query, replacement).map(asQuery)}),
  ];
  const hasParams = /[:*]/.test(request.path);
  if (hasParams) {
    const names = Object.keys(request.params);
    const text = replacement.map(value => asText(value ?? null));
    variants.push(
      fc
        .dictionary(fc.constantFrom(...names), text, {minKeys: 1})
        .map(params => ({params: {...request.params, ...params}})),
    );
  }
  const weights = [request.body ? 8 : 1, request.query ? 8 : 1, 2];
  return fc.oneof(
    ...variants.map((arbitrary, index) => ({
      arbitrary,
      weight: weights[index],
    })),
  );
}

for (const row of [...ROUTE_TABLE, ...MORE_ROWS]) {
  test(`${row[0]} meets any input with an answer or a refusal`, async t => {
    const scene = await sceneToFuzz(t);
    const {host} = scene.users;
    const request = await requestFor(row, scene, host);
    for (const change of samples(variantsOf(request, scene.ids))) {
      const {status, body} = await call(host, {...request, ...change});
      const sent = JSON.stringify(change);
      assert.deepEqual(scene.faults, [], sent);
      const isRefusal =
        REFUSAL_STATUSES.includes(status) && body.code && body.message;
      assert.ok(
        status < 400 || isRefusal || request.path === '/*',
        `${status} for ${sent}`,
      );
    }
    // What was accepted must not break a later read.
    for (const url of [
      '/home?lat=55.95&lon=-3.19',
      '/sessions',
      `/clubs/${scene.clubId}`,
    ]) {
      await scene.users.onlooker.get(url);
    }
    assert.deepEqual(scene.faults, []);
  });
}

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {apiFor, verdictOf} from '../../testing/api.js';
import {addClub, addSession, insert} from '../../testing/sync/rows.js';
import {listReports} from '../moderation/listReports.js';

async function setUp(t) {
  const api = await apiFor(t);
  const ana = await api.signUp('Ana', {
    gender: 'female',
    email: 'ana@example.test',
  });
  const ben = await api.signUp('Ben', {email: 'ben@example.test'});
  return {api, ana, ben};
}

test('a profile is tidied, and a change touches only what it names', async t => {
  const {ana} = await setUp(t);
  await ana.patch('/me', {
    displayName: '  Ana\u200b   Jose\u0301 ',
    bio: ' Left-handed. \r\n\r\n\r\n<b>Tuesdays</b> ',
    sports: [{sport: 'squash', selfLevel: 'improver'}],
    plan: 'pro',
    email: 'other@example.test',
  });
  const {body} = await ana.patch('/me', {});
  assert.deepEqual(
    [body.displayName, body.bio, body.gender, body.plan, body.email],
    [
      'Ana José',
      'Left-handed.\n\n<b>Tuesdays</b>',
      'female',
      'free',
      ana.email,
    ],
  );
  assert.deepEqual(body.sports, [
    {
      sport: 'squash',
      selfLevel: 'improver',
      photoUrl: null,
      rating: 1000,
      games: 0,
    },
  ]);
  assert.equal((await ana.patch('/me', {bio: ' '})).body.bio, null);
});

test('a bad field is named, and nothing is saved', async t => {
  const {ana} = await setUp(t);
  const padel = {sport: 'padel', selfLevel: 'beginner'};
  for (const [change, message] of [
    [{displayName: ' \u200b'}, 'displayName is required.'],
    [{bio: 'x'.repeat(301)}, 'bio can have at most 300 characters.'],
    [{gender: 'f'}, 'gender must be one of: female, male, unspecified.'],
    [{sports: [padel, padel]}, 'List each sport once.'],
  ]) {
    const {status, body} = await ana.patch('/me', {
      displayName: 'New',
      ...change,
    });
    assert.deepEqual([status, body.message], [422, message]);
  }
  assert.equal((await ana.get('/me')).body.displayName, 'Ana');
});

test('others see no address or gender, and no rating before five games', async t => {
  const {api, ana, ben} = await setUp(t);
  const sessionId = await addSession(
    api.context,
    await addClub(api.context, ben),
  );
  const night = {sessionId, userId: ana.id, wins: 3, ratingChange: 30};
  await insert(api.context.db, 'results', [
    {...night, sport: 'badminton', losses: 1},
    {...night, sport: 'squash', losses: 2},
  ]);
  const ratings = ({body}) => body.sports.map(({rating}) => rating);
  const seen = await ben.get(`/users/${ana.id}`);
  assert.deepEqual(Object.keys(seen.body), [
    'id',
    'displayName',
    'photoUrl',
    'bio',
    'createdAt',
    'sports',
  ]);
  assert.deepEqual(ratings(seen), [null, 1030]);
  assert.deepEqual(ratings(await ana.get(`/users/${ana.id}`)), [1030, 1030]);
});

test('a block hides both profiles until the blocker lifts it', async t => {
  const {ana, ben} = await setUp(t);
  const statuses = async () => [
    (await ana.get(`/users/${ben.id}`)).status,
    (await ben.get(`/users/${ana.id}`)).status,
    (await ben.get(`/users/${ana.id}/stats`)).status,
    (await ben.get(`/users/${ben.id}`)).status,
  ];
  await ana.put(`/users/${ben.id}/block`);
  assert.equal((await ana.put(`/users/${ben.id}/block`)).status, 204);
  await ben.delete(`/users/${ana.id}/block`);
  assert.deepEqual(await statuses(), [404, 404, 404, 200]);
  assert.deepEqual((await ana.get('/me/blocks')).body.blocks, [
    {id: ben.id, displayName: 'Ben'},
  ]);
  assert.deepEqual((await ben.get('/me/blocks')).body.blocks, []);
  await ana.delete(`/users/${ben.id}/block`);
  assert.deepEqual(await statuses(), [200, 200, 200, 200]);
  assert.deepEqual(verdictOf(await ana.put(`/users/${ana.id}/block`)), [
    422,
    'not_yourself',
  ]);
});

test("a report reaches the operator's terminal as plain text, even past a block", async t => {
  const {api, ana, ben} = await setUp(t);
  await ben.put(`/users/${ana.id}/block`);
  await ana.post(`/users/${ben.id}/report`, {
    reason: 'Rude\n\u001b[2Jon court',
  });
  const [report] = await listReports(api.context.db);
  assert.deepEqual(report.split('\n').slice(1), [
    '  About:  Ben <ben@example.test>',
    '  From:   Ana <ana@example.test>',
    '  Reason: Rude [2Jon court',
  ]);
});

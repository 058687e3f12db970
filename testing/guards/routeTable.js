import {ONE_PIXEL, uploadPhoto} from '../photo.js';
import {ANYONE, HOST, SIGNED_IN} from './roles.js';
import {HALL, NIGHT, succeed} from './scene.js';

const PHOTO = {body: ONE_PIXEL, headers: {'content-type': 'image/gif'}};
const NEAR = {query: {...HALL, km: 20}};
const DATES = {query: {from: '2027-01-01', to: '2027-01-31'}};
const email = 'new@example.test';
const padel = {sports: [{sport: 'padel', selfLevel: 'beginner'}]};

const withBody = body => () => ({body});
const refusedAs = code => () => ({refusedAs: code});
const aboutMember = ({users}) => ({params: {userId: users.member.id}});

async function withPadel(_, user) {
  await user.patch('/me', padel);
  return {...PHOTO, params: {sport: 'padel'}};
}

// [route, who may call it, (scene, caller) => request]. A request is
// {params, query, body, headers}; `refusedAs` is the answer that even those
// with the right get. `:id` is the scene's club, session or member.
export const ROUTE_TABLE = [
  ['GET /health', ANYONE],
  [
    'GET /*',
    ANYONE,
    () => ({params: {'*': 'none.js'}, refusedAs: 'not_found'}),
  ],
  [
    'GET /photos/:name',
    ANYONE,
    async ({users}) => {
      const {photoUrl} = await succeed(uploadPhoto(users.member));
      return {params: {name: photoUrl.split('/').at(-1)}};
    },
  ],

  ['GET /auth/options', ANYONE],
  ['POST /auth/otp/request', ANYONE, withBody({email})],
  [
    'POST /auth/otp/verify',
    ANYONE,
    async ({api}) => {
      await api.signedOut.post('/auth/otp/request', {email});
      return {body: {email, code: api.lastCode(email)}};
    },
  ],
  ['POST /auth/oauth/start', ANYONE, refusedAs('oauth_not_set_up')],
  ['GET /auth/oauth/callback', ANYONE, refusedAs('oauth_not_set_up')],
  ['POST /auth/oauth/finish', ANYONE, refusedAs('oauth_not_set_up')],
  ['POST /auth/sign-out', SIGNED_IN],
  ['POST /me/code/request', SIGNED_IN],
  [
    'POST /me/code/verify',
    SIGNED_IN,
    async ({api}, user) => {
      await user.post('/me/code/request');
      return {body: {code: api.lastCode(user.email)}};
    },
  ],

  ['GET /me', SIGNED_IN],
  [
    'PATCH /me',
    SIGNED_IN,
    withBody({displayName: 'Sam', bio: 'Hi', gender: 'male', ...padel}),
  ],
  [
    'DELETE /me',
    SIGNED_IN,
    (_, user) => ({
      refusedAs: user.plan === 'pro' ? 'account_owns_clubs' : undefined,
    }),
  ],
  ['PUT /me/photo', SIGNED_IN, () => PHOTO],
  ['DELETE /me/photo', SIGNED_IN],
  ['PUT /me/sports/:sport/photo', SIGNED_IN, withPadel],
  ['DELETE /me/sports/:sport/photo', SIGNED_IN, withPadel],
  ['GET /me/blocks', SIGNED_IN],
  ['GET /me/clubs', SIGNED_IN],
  ['GET /me/attendance', [...HOST, 'otherHost'], () => DATES],
  ['POST /billing/receipt', SIGNED_IN, withBody({receipt: 'local-test-pro'})],
  ['GET /notifications', SIGNED_IN],
  ['POST /notifications/seen', SIGNED_IN, withBody({ids: ['notice-01']})],
  ['GET /users/:id', SIGNED_IN],
  [
    'GET /users/:id/stats',
    SIGNED_IN,
    () => ({
      query: {sport: 'badminton', cursor: '2027-01-12T19:00:00.000Z_session-1'},
    }),
  ],
  ['POST /users/:id/report', SIGNED_IN, withBody({reason: 'Rude'})],
  ['PUT /users/:id/block', SIGNED_IN],
  ['DELETE /users/:id/block', SIGNED_IN],

  ['GET /home', SIGNED_IN, () => NEAR],
  ['GET /places/region', SIGNED_IN],
  ['GET /venues', SIGNED_IN, () => NEAR],
  [
    'POST /venues',
    SIGNED_IN,
    withBody({name: 'Annexe', ...HALL, postcode: 'EH1 1AA'}),
  ],

  ['GET /clubs', SIGNED_IN, () => NEAR],
  [
    'POST /clubs',
    SIGNED_IN,
    ({venueId}) => ({body: {name: 'New', sports: ['padel'], venueId}}),
  ],
  ['GET /clubs/:id', SIGNED_IN, () => NEAR],
  ['PATCH /clubs/:id', HOST, withBody({name: 'Renamed', accepting: false})],
  ['DELETE /clubs/:id', HOST, ({send}) => send('endSession', {})],
  ['GET /clubs/:id/attendance', HOST, () => DATES],
  ['POST /clubs/:id/follow', SIGNED_IN],
  ['DELETE /clubs/:id/follow', SIGNED_IN],
  ['POST /clubs/:id/join', SIGNED_IN],
  [
    'DELETE /clubs/:id/join',
    SIGNED_IN,
    ({users}, user) => ({
      refusedAs: user === users.host ? 'club_needs_owner' : undefined,
    }),
  ],
  ['PUT /clubs/:id/hosts/:userId', HOST, aboutMember],
  ['DELETE /clubs/:id/hosts/:userId', HOST, aboutMember],
  [
    'PUT /clubs/:id/owner',
    HOST,
    ({users}) => ({body: {userId: users.member.id}}),
  ],

  [
    'GET /sessions',
    SIGNED_IN,
    () => ({
      query: {
        ...NEAR.query,
        day: 'tue,thu',
        sport: 'badminton',
        level: 'improver',
        sort: 'soonest',
        limit: 5,
      },
    }),
  ],
  ['GET /sessions/days', SIGNED_IN, () => NEAR],
  ['GET /sessions/map', SIGNED_IN, () => NEAR],
  [
    'POST /sessions',
    SIGNED_IN,
    ({venueId}) => ({body: {...NIGHT, venueId, repeat: 'weekly'}}),
  ],
  [
    'POST /sessions',
    HOST,
    ({venueId, clubId}) => ({body: {...NIGHT, venueId, clubId}}),
  ],
  ['GET /sessions/:id', SIGNED_IN, () => NEAR],
  ['GET /sessions/:id/board', SIGNED_IN],
  [
    'PATCH /sessions/:id',
    HOST,
    withBody({
      capacity: 30,
      accepting: false,
      date: '2027-01-12',
      start: '19:00',
      end: '21:30',
    }),
  ],
  ['DELETE /sessions/:id', HOST, () => ({query: {withResults: true}})],
  ['POST /sessions/:id/join', SIGNED_IN],
  ['DELETE /sessions/:id/join', SIGNED_IN],
  ['POST /sessions/:id/follow', SIGNED_IN],
  ['DELETE /sessions/:id/follow', SIGNED_IN],
  ['PUT /sessions/:id/deputies/:userId', HOST, aboutMember],
  ['DELETE /sessions/:id/deputies/:userId', HOST, aboutMember],
  [
    'DELETE /sessions/:id/deputies/:userId',
    [...HOST, 'deputy'],
    ({users}) => ({params: {userId: users.deputy.id}}),
  ],
];

export async function requestFor([route, , build], scene, user) {
  const [method, path] = route.split(' ');
  const {clubId, sessionId, users} = scene;
  const ids = {clubs: clubId, sessions: sessionId, users: users.member.id};
  const request = await build?.(scene, user);
  const params = {id: ids[path.split('/')[1]], ...request?.params};
  return {method, path, ...request, params};
}

export function call(user, {method, path, params, query, body, headers}) {
  const url = path.replace(/:(\w+)|\*/g, (_, name = '*') =>
    encodeURIComponent(params[name]),
  );
  const search = new URLSearchParams(query);
  return user[method.toLowerCase()](`${url}?${search}`, body, headers);
}

import {parseInput} from '../../rules/input/parse.js';
import {
  newSession,
  sessionChanges,
  sessionDeletion,
} from '../../rules/input/sessions.js';
import {viewerOf} from '../discovery/viewer.js';
import {follow, sessionTarget, unfollow} from '../follows/follows.js';
import {announceSession} from '../follows/reopenings.js';
import {cancelSession} from './cancel.js';
import {createSession} from './create.js';
import {addDeputy, removeDeputy} from './deputies.js';
import {sessionDetail} from './detail.js';
import {editSession} from './edit.js';
import {hostedSession, sessionById} from './find.js';

export function sessionRoutes(app, context) {
  const {db, boards} = context;

  // Does something to the session that `find` allows, and answers with it afresh.
  const change = (find, act) => async request => {
    const viewer = viewerOf(context, request);
    const session = await find(db, request.params.id, request.userId);
    await act(session, request);
    return sessionDetail(db, session.id, viewer);
  };
  const submit = type =>
    change(sessionById, ({id}, {userId}) =>
      boards.submit(id, {type, payload: {}}, {userId}),
    );
  const setFollow = write =>
    change(sessionById, (session, {userId}) =>
      write(db, userId, sessionTarget(session)),
    );

  app.post('/sessions', async request => {
    const viewer = viewerOf(context, request);
    const input = parseInput(newSession, request.body);
    const id = await createSession(context, request.userId, input);
    return sessionDetail(db, id, viewer);
  });

  app.get('/sessions/:id', request =>
    sessionDetail(db, request.params.id, viewerOf(context, request)),
  );

  app.patch(
    '/sessions/:id',
    change(hostedSession, (session, {body}) =>
      editSession(context, session, parseInput(sessionChanges, body)),
    ),
  );

  app.delete('/sessions/:id', async ({params, query, userId}) => {
    const session = await hostedSession(db, params.id, userId);
    const options = parseInput(sessionDeletion, query);
    return {deleted: await cancelSession(context, session, options)};
  });

  app.post('/sessions/:id/join', submit('join'));
  app.delete('/sessions/:id/join', submit('unjoin'));
  app.post('/sessions/:id/follow', setFollow(follow));
  app.delete('/sessions/:id/follow', setFollow(unfollow));

  app.put(
    '/sessions/:id/deputies/:userId',
    change(hostedSession, (session, {params}) =>
      addDeputy(context, session, params.userId),
    ),
  );

  app.delete('/sessions/:id/deputies/:userId', request => {
    const {userId} = request.params;
    const find = userId === request.userId ? sessionById : hostedSession;
    return change(find, session => removeDeputy(context, session, userId))(
      request,
    );
  });

  boards.onPlaceFreed(sessionId => announceSession(context, [sessionId]));
}

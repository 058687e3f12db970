import {parseInput} from '../../rules/input/parse.js';
import {
  newSession,
  sessionChanges,
  sessionDeletion,
} from '../../rules/input/sessions.js';
import {sessionTarget} from '../follows/follows.js';
import {announceSession} from '../follows/reopenings.js';
import {addResourceRoutes} from '../http/resourceRoutes.js';
import {cancelSession} from './cancel.js';
import {createSession} from './create.js';
import {addDeputy, removeDeputy} from './deputies.js';
import {sessionDetail} from './detail.js';
import {editSession} from './edit.js';
import {hostedSession, sessionById} from './find.js';

export function sessionRoutes(app, context) {
  const {db, boards} = context;

  const change = addResourceRoutes(app, context, {
    path: '/sessions',
    newInput: newSession,
    create: createSession,
    findById: sessionById,
    detailOf: sessionDetail,
    targetOf: sessionTarget,
  });
  const submit = type =>
    change(sessionById, ({id}, {userId}) =>
      boards.submit(id, {type, payload: {}}, {userId}),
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

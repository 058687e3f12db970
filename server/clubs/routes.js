import {clubChanges, newClub, newOwner} from '../../rules/input/clubs.js';
import {parseInput} from '../../rules/input/parse.js';
import {viewerOf} from '../discovery/viewer.js';
import {clubTarget, follow, unfollow} from '../follows/follows.js';
import {myClubCards} from './cards.js';
import {createClub, deleteClub, editClub} from './clubs.js';
import {clubDetail} from './detail.js';
import {clubById, hostedClub, ownedClub} from './find.js';
import {addHost, handOver, joinClub, leaveClub, removeHost} from './members.js';

export function clubRoutes(app, context) {
  const {db} = context;

  // Does something to the club that `find` allows, and answers with it afresh.
  const change = (find, act) => async request => {
    const viewer = viewerOf(context, request);
    const club = await find(db, request.params.id, request.userId);
    await act(club, request);
    return clubDetail(context, club.id, viewer);
  };
  const forMe = act =>
    change(clubById, (club, {userId}) => act(context, club, userId));
  const setFollow = write =>
    change(clubById, (club, {userId}) => write(db, userId, clubTarget(club)));
  const forMember = (find, act) =>
    change(find, (club, {params}) => act(context, club, params.userId));

  app.post('/clubs', async request => {
    const viewer = viewerOf(context, request);
    const input = parseInput(newClub, request.body);
    const id = await createClub(context, request.userId, input);
    return clubDetail(context, id, viewer);
  });

  app.get('/me/clubs', async request => ({
    clubs: await myClubCards(db, viewerOf(context, request)),
  }));

  app.get('/clubs/:id', request =>
    clubDetail(context, request.params.id, viewerOf(context, request)),
  );

  app.patch(
    '/clubs/:id',
    change(hostedClub, (club, {body}) =>
      editClub(context, club, parseInput(clubChanges, body)),
    ),
  );

  app.delete('/clubs/:id', async ({params, userId}) => {
    await deleteClub(context, await ownedClub(db, params.id, userId));
    return {deleted: 1};
  });

  app.post('/clubs/:id/follow', setFollow(follow));
  app.delete('/clubs/:id/follow', setFollow(unfollow));
  app.post('/clubs/:id/join', forMe(joinClub));
  app.delete('/clubs/:id/join', forMe(leaveClub));
  app.put('/clubs/:id/hosts/:userId', forMember(ownedClub, addHost));

  app.delete('/clubs/:id/hosts/:userId', request => {
    const isMe = request.params.userId === request.userId;
    return forMember(isMe ? hostedClub : ownedClub, removeHost)(request);
  });

  app.put(
    '/clubs/:id/owner',
    change(ownedClub, (club, {body}) =>
      handOver(context, club, parseInput(newOwner, body).userId),
    ),
  );
}

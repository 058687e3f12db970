import {statsInput} from '../../rules/input/accounts.js';
import {parseInput} from '../../rules/input/parse.js';
import {findVisibleUser} from '../users/findUser.js';
import {statsOf} from './statsOf.js';

export function statsRoutes(app, {db}) {
  app.get('/users/:id/stats', async ({params, query, userId}) => {
    const filters = parseInput(statsInput, query);
    const {id} = await findVisibleUser(db, params.id, userId);
    return statsOf(db, id, filters);
  });
}

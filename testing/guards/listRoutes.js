import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {createTestApi} from '../api.js';

// Every route that the server adds, as 'GET /clubs/:id'.
export async function listRoutes() {
  const routes = [];
  const collect = ({fastify}) =>
    fastify.addHook('onRoute', ({method, url}) => {
      routes.push(...[method].flat().map(name => `${name} ${url}`));
    });
  subscribe('fastify.initialization', collect);
  const api = await createTestApi();
  unsubscribe('fastify.initialization', collect);
  await api.app.ready();
  await api.close();
  return routes.filter(route => !route.startsWith('HEAD '));
}

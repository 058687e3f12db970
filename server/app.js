import Fastify from 'fastify';
import {requireSignIn} from './auth/requireSignIn.js';
import {boardRoutes} from './board/index.js';
import {createContext} from './context.js';
import {finderRoutes} from './discovery/index.js';
import {answerWithRefusal} from './http/refusals.js';
import {serveWebApp} from './http/webApp.js';

// Each is `(app, context) => …` and adds one feature's routes and hooks.
const FEATURES = [finderRoutes, boardRoutes, serveWebApp];

export async function createApp(config, {clock, logger = false} = {}) {
  const app = Fastify({logger});
  const context = await createContext(config, {log: app.log, clock});
  app.decorate('context', context);
  app.addHook('onClose', () => context.db.destroy());
  app.setErrorHandler(answerWithRefusal);
  requireSignIn(app, context);
  app.get('/health', {config: {public: true}}, () => ({ok: true}));
  for (const feature of FEATURES) {
    await feature(app, context);
  }
  return app;
}

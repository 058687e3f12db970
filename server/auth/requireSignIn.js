import {Refusal} from '../../rules/refusals/index.js';
import {findToken} from './tokens.js';

// Every route needs a token unless it sets `config: {public: true}`.
export function requireSignIn(app, context) {
  app.decorateRequest('userId', null);
  app.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.public) {
      return;
    }
    const [, token = ''] =
      /^Bearer (\S+)$/i.exec(request.headers.authorization) ?? [];
    const found = await findToken(context, token);
    if (!found) {
      throw new Refusal('signed_out');
    }
    request.userId = found.userId;
  });
}

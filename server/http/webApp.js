import fastifyStatic from '@fastify/static';
import {Refusal} from '../../rules/refusals/index.js';

// Serves the browser build. The app's own paths, such as /board/:id, get its page.
export async function serveWebApp(app, {config}) {
  await app.register(fastifyStatic, {
    root: config.webDir,
    serve: false,
    preCompressed: true,
  });
  app.get('/*', {config: {public: true}}, (request, reply) => {
    const file = request.params['*'];
    const isPage =
      file === '' ||
      (!file.includes('.') && request.headers.accept?.includes('text/html'));
    return reply.sendFile(isPage ? 'index.html' : file);
  });
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
}

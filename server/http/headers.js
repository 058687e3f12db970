import helmet from 'helmet';

const SELF = "'self'";

// A hall may serve plain HTTP, so nothing here asks a browser to upgrade, and
// the headers that need HTTPS are sent only when the public address has it.
export function addSecurityHeaders(app, {config}) {
  const isHttps = config.publicUrl?.startsWith('https:') ?? false;
  // Built once here; Fastify's helmet plugin builds it again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    strictTransportSecurity: isHttps && {includeSubDomains: false},
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, done);
  });
}

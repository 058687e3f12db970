import {OAuth2Server} from 'oauth2-mock-server';

// A local OpenID Connect provider that signs in whoever `claims` describes.
// `env` holds the server's settings for it, all but PUBLIC_URL.
export async function startOauthProvider(claims) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  const provider = {
    claims,
    service: server.service,
    env: {
      OAUTH_ISSUER: server.issuer.url,
      OAUTH_CLIENT_ID: 'pegboard',
      OAUTH_CLIENT_SECRET: 'client-secret',
      OAUTH_NAME: 'Club ID',
    },
    stop: () => server.stop(),
  };
  server.service.on('beforeTokenSigning', ({payload}) =>
    Object.assign(payload, provider.claims),
  );
  return provider;
}

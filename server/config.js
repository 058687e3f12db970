import path from 'node:path';

// mode is 'server', 'demo' or 'test'.
export function readConfig(env, mode = 'server') {
  const dataDir = path.resolve(env.DATA_DIR || 'data');
  return {
    mode,
    host: env.HOST || '127.0.0.1',
    port: Number(env.PORT || 3000),
    dataDir,
    databaseFile: path.join(dataDir, 'pegboard.sqlite'),
    smtpUrl: env.SMTP_URL || null,
    webDir: path.resolve(
      env.WEB_DIR || new URL('../web/dist', import.meta.url).pathname,
    ),
  };
}

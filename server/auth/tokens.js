import {createHash, randomBytes} from 'node:crypto';

const TOKEN_LIFE_MS = 180 * 24 * 60 * 60 * 1000;

export const hashSecret = secret =>
  createHash('sha256').update(secret).digest('hex');

export async function issueToken({db, clock}, userId) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(clock.now() + TOKEN_LIFE_MS).toISOString();
  await db
    .insertInto('tokens')
    .values({hash: hashSecret(token), userId, expiresAt})
    .execute();
  return token;
}

// {hash, userId, expiresAt}, or undefined for a token that is unknown or over.
export function findToken({db, clock}, token) {
  return db
    .selectFrom('tokens')
    .select(['hash', 'userId', 'expiresAt'])
    .where('hash', '=', hashSecret(token))
    .where('expiresAt', '>', new Date(clock.now()).toISOString())
    .executeTakeFirst();
}

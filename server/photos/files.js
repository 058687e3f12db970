import {randomBytes} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

export const isPhotoName = name => /^[0-9a-f]{32}\.jpg$/.test(name);

// Answers the photo's URL. An <img> sends no token, so the name is the secret.
export async function savePhoto({config}, bytes) {
  const name = `${randomBytes(16).toString('hex')}.jpg`;
  await fs.writeFile(path.join(config.photoDir, name), bytes, {flush: true});
  return `/photos/${name}`;
}

export async function removePhotos({config}, urls) {
  for (const url of urls.filter(Boolean)) {
    await fs.rm(path.join(config.photoDir, path.basename(url)), {force: true});
  }
}

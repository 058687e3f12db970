import {LRUCache} from 'lru-cache';
import {Refusal} from '../../../rules/refusals/index.js';

const MAX_ENTRIES = 10000;

// Sign-ins under way, each {expiresAt, …}. A restart only makes them start again.
export function createOneTimeStore(clock) {
  const entries = new LRUCache({max: MAX_ENTRIES});
  return {
    put: (key, entry) => entries.set(key, entry),
    take(key) {
      const entry = entries.get(key);
      entries.delete(key);
      if (!entry || entry.expiresAt <= clock.now()) {
        throw new Refusal('oauth_expired');
      }
      return entry;
    },
  };
}

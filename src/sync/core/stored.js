import {Refusal} from '../../../rules/refusals/index.js';

const FORMAT_VERSION = 1;

// Undefined for a key that is missing, damaged or from a later release.
export function readStored(storage, key) {
  try {
    const value = JSON.parse(storage.getString(key));
    return value.version === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

// False when the storage refuses.
export function writeStored(storage, key, value) {
  try {
    storage.set(key, JSON.stringify({version: FORMAT_VERSION, ...value}));
    return true;
  } catch {
    return false;
  }
}

export const keysUnder = (storage, prefix) =>
  storage.getAllKeys().filter(key => key.startsWith(prefix));

// A Refusal as plain data, which can be stored and compared.
export function plainRefusal(code) {
  const {params, message} = new Refusal(code);
  return {code, params, message};
}

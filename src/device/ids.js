import {customAlphabet} from 'nanoid';
import {remembered} from './remembered';

const LETTERS_AND_DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const randomId = customAlphabet(LETTERS_AND_DIGITS, 16);
const ownId = remembered('deviceId');

export const newId = () => randomId();

export function deviceId() {
  if (!ownId.get()) {
    ownId.set(newId());
  }
  return ownId.get();
}

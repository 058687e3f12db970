import {field, tap} from './actions.js';

// Signs in on a page that shows Sign-in, as a person would.
export async function signInThrough(stage, page, email) {
  await field(page, 'E-mail address').fill(email);
  await tap(page, 'Send code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(stage.api.lastCode(email));
  await tap(page, 'Sign in');
}

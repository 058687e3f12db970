import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {APP_RETURN_URL} from '../../rules/input/accounts.js';

export const signInReturnUrl = APP_RETURN_URL;

// Opens the system's sign-in sheet (RFC 8252). Gives the query parameters of
// the return link, or null when the user closes the sheet.
export async function openSignInSheet(url) {
  const result = await InAppBrowser.openAuth(url, signInReturnUrl, {
    ephemeralWebSession: false,
  });
  if (result.type !== 'success') {
    return null;
  }
  // React Native's URL cannot parse a custom scheme.
  const query = /\?([^#]*)/.exec(result.url)?.[1] ?? '';
  return Object.fromEntries(new URLSearchParams(query));
}

export const signInReturnUrl = `${window.location.origin}/oauth`;

// The page leaves and comes back at /oauth. The promise settles, as a
// cancelled sign-in, only if the Back button restores this page.
export function openSignInSheet(url) {
  window.location.assign(url);
  return new Promise(resolve =>
    window.addEventListener('pageshow', () => resolve(null), {once: true}),
  );
}

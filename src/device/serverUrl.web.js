export const serverUrl = window.location.origin;

export const linkPrefixes = [serverUrl];

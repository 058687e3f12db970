// The browser tells every tab but the writer, on plain HTTP too.
export function onStorageChange(callback) {
  const listener = event => event.key && callback(event.key);
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

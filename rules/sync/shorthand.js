// Shortens a change on the wire, where long keys and repeated ids are most of
// its bytes. "~a" is the first of KEYS. "~0" is the op's id, "~1" the first long
// text in the change, and so on. Any other text that starts with ~ gets a second.

// Installed apps read by this list, so it can never change.
const KEYS = `queuePos rating ratedGames ratingChange splice state currentGameId
  courtNumber sessionId sideA sideB pickedBy pickerId startedAt endedAt clientOpId
  finishOpId winner scoreA scoreB deadline reason passed places`.split(/\s+/);

const LONG_TEXT = 8;

const SHORT_KEYS = new Map(
  KEYS.map((key, index) => [key, `~${String.fromCharCode(97 + index)}`]),
);
const LONG_KEYS = new Map([...SHORT_KEYS].map(([key, short]) => [short, key]));

function rewrite(value, keyFor, textFor) {
  if (typeof value === 'string') {
    return textFor(value);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(item => rewrite(item, keyFor, textFor));
  }
  const rewritten = {};
  for (const key in value) {
    rewritten[keyFor(key)] = rewrite(value[key], keyFor, textFor);
  }
  return rewritten;
}

function noteIn(seen, text) {
  if (text.length >= LONG_TEXT) {
    seen.push(text);
  }
  return text;
}

export function shorten(change, opId) {
  const seen = [opId];
  const spelt = text => (noteIn(seen, text)[0] === '~' ? `~${text}` : text);
  return rewrite(
    change,
    key => SHORT_KEYS.get(key) ?? spelt(key),
    text => (seen.includes(text) ? `~${seen.indexOf(text)}` : spelt(text)),
  );
}

export function expand(change, opId) {
  const seen = [opId];
  const spelt = text => noteIn(seen, text[0] === '~' ? text.slice(1) : text);
  return rewrite(
    change,
    key => LONG_KEYS.get(key) ?? spelt(key),
    text => (/^~\d/.test(text) ? seen[text.slice(1)] : spelt(text)),
  );
}

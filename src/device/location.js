import Geolocation from '@react-native-community/geolocation';
import {locationAccess} from './locationAccess';

const CAUSES = {1: 'denied', 3: 'timeout'};
const FIX_WAIT_MS = 8000;
const OLDEST_FIX_MS = 60000;
// iOS counts the time that its permission prompt is open against the wait.
const PROMPT_WAIT_MS = 60000;

const failure = code => Object.assign(new Error(`Location: ${code}`), {code});

function readFix(enableHighAccuracy, timeout) {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude, accuracy}}) =>
        resolve({lat: latitude, lon: longitude, accuracy}),
      error => reject(failure(CAUSES[error.code] ?? 'unavailable')),
      {enableHighAccuracy, timeout, maximumAge: OLDEST_FIX_MS},
    ),
  );
}

// Gives {lat, lon, accuracy}, or throws an error whose `code` is 'denied',
// 'unasked', 'timeout' or 'unavailable'. Only `ask` may show a prompt.
export async function currentPosition({ask = false} = {}) {
  const access = await locationAccess(ask);
  if (!['granted', 'prompting'].includes(access)) {
    throw failure(access);
  }
  try {
    const wait = access === 'prompting' ? PROMPT_WAIT_MS : FIX_WAIT_MS;
    return await readFix(true, wait);
  } catch (error) {
    if (error.code === 'denied') {
      throw error;
    }
    // A hall has no GPS, and an approximate-only grant has no precise fix.
    return readFix(false, FIX_WAIT_MS);
  }
}

import {NO_LIMITS} from '../api.js';
import {copyScene} from '../guards/scene.js';

// The club night, with `faults`: every error that the server has logged.
export async function sceneToFuzz(t) {
  const faults = [];
  const scene = await copyScene({
    env: {...NO_LIMITS, LOG_LEVEL: 'error'},
    logStream: {write: line => faults.push(line)},
  });
  t.after(scene.api.close);
  const {users, venueId, clubId, otherClubId, sessionId} = scene;
  const ids = [
    venueId,
    clubId,
    otherClubId,
    sessionId,
    ...Object.values(users).map(({id}) => id),
  ];
  return {...scene, faults, ids};
}

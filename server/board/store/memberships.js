import {isShutOut} from '../../clubs/find.js';
import {prepared} from './prepared.js';
import {isRegistered} from './roster.js';

const KEY = ['clubId', 'userId'];

const readAdmission = prepared(KEY, (db, {clubId, userId}) =>
  db
    .selectFrom('clubs')
    .select(isShutOut(userId).as('shutOut'))
    .where('id', '=', clubId),
);

const addMember = prepared([...KEY, 'tier', 'joinedAt'], (db, slots) =>
  db
    .insertInto('clubMembers')
    .values({...slots, role: 'member', source: 'auto'})
    .onConflict(conflict => conflict.doNothing()),
);

const writeTier = prepared([...KEY, 'tier'], (db, {tier, ...key}) =>
  db
    .updateTable('clubMembers')
    .set({tier})
    .where(eb => eb.and(key)),
);

export const isClubClosedTo = (storage, {clubId}, userId) =>
  Boolean(readAdmission(storage, {clubId, userId})[0]?.shutOut);

// A check-in makes a member of the club, and the club remembers their tier.
export function saveMemberships(storage, session, changedPlayers) {
  const {clubId} = session;
  for (const [was, player] of clubId ? changedPlayers : []) {
    if (!player || !isRegistered(player)) {
      continue;
    }
    const {id: userId, tier = null, checkedInAt: joinedAt} = player;
    const hasArrived = joinedAt && !was?.checkedInAt;
    if (hasArrived && !isClubClosedTo(storage, session, userId)) {
      addMember(storage, {clubId, userId, tier, joinedAt});
    }
    if (was && was.tier !== player.tier) {
      writeTier(storage, {clubId, userId, tier});
    }
  }
}

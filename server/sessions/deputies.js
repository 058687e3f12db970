import {Refusal} from '../../rules/refusals/index.js';
import {memberIdsOf} from '../clubs/find.js';

// Only someone who came of their own accord: a host cannot draft a stranger.
function isEligible(db, session, userId) {
  return db
    .selectFrom('attendance')
    .select('userId')
    .where(eb => eb.and({sessionId: session.id, userId}))
    .union(memberIdsOf(db, session.clubId).where('userId', '=', userId))
    .executeTakeFirst();
}

export async function addDeputy({db, boards}, session, userId) {
  if (!(await isEligible(db, session, userId))) {
    throw new Refusal('deputy_not_eligible');
  }
  await db
    .insertInto('deputies')
    .values({sessionId: session.id, userId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await boards.refreshSession(session.id);
}

export async function removeDeputy({db, boards}, session, userId) {
  await db
    .deleteFrom('deputies')
    .where(eb => eb.and({sessionId: session.id, userId}))
    .execute();
  await boards.refreshSession(session.id);
}

import {email as emailField} from '../../../rules/input/accounts.js';
import {Refusal} from '../../../rules/refusals/index.js';
import {accountFor} from '../signIn.js';

// An unverified address neither joins an account nor makes one: its real owner
// would later sign in by code to an account that a stranger can open.
export async function accountOf(context, identity) {
  const {issuer, subject, isVerified} = identity;
  const linked = await context.db
    .selectFrom('identities')
    .select('userId')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
  if (linked) {
    return linked.userId;
  }
  const email = emailField.safeParse(identity.email).data;
  // Tidying could turn a look-alike, such as the Kelvin sign, into another's address.
  const asGiven = String(identity.email).replace(/[A-Z]/g, letter =>
    letter.toLowerCase(),
  );
  if (email !== asGiven || !isVerified) {
    throw new Refusal('oauth_email_unverified');
  }
  const userId = await accountFor(context, email);
  await context.db
    .insertInto('identities')
    .values({issuer, subject, userId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return userId;
}

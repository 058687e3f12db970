import {addIndex, belongsTo, key, required, startingAt} from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', column => column.unique())
    .addColumn('displayName', 'text')
    .addColumn('photoUrl', 'text')
    .addColumn('bio', 'text')
    .addColumn('gender', 'text', startingAt('unspecified'))
    .addColumn('plan', 'text', startingAt('free'))
    .addColumn('proUntil', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();

  // Upkeep that is owed, and must outlive a restart.
  await db.schema
    .createTable('chores')
    .addColumn('name', 'text', key)
    .execute();

  await db.schema
    .createTable('sportProfiles')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('sport', 'text', required)
    .addColumn('selfLevel', 'text', required)
    .addColumn('photoUrl', 'text')
    .addPrimaryKeyConstraint('sportProfiles_key', ['userId', 'sport'])
    .execute();

  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'tokens', ['userId']);

  await db.schema
    .createTable('blocks')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('blockedId', 'text', belongsTo('users.id'))
    .addPrimaryKeyConstraint('blocks_key', ['userId', 'blockedId'])
    .execute();
  await addIndex(db, 'blocks', ['blockedId']);

  await db.schema
    .createTable('notifications')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('type', 'text', required)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('notifications_once', [
      'userId',
      'type',
      'targetType',
      'targetId',
    ])
    .execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', key)
    .addColumn('emailHash', 'text', required)
    .addColumn('codeHash', 'text')
    .addColumn('tries', 'integer', startingAt(0))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'signInCodes', ['emailHash']);
  await addIndex(db, 'signInCodes', ['createdAt']);

  await db.schema
    .createTable('identities')
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addPrimaryKeyConstraint('identities_key', ['issuer', 'subject'])
    .execute();

  await db.schema
    .createTable('reports')
    .addColumn('reporterId', 'text', belongsTo('users.id'))
    .addColumn('subjectId', 'text', belongsTo('users.id'))
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
}

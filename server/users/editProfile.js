import {removePhotos} from '../photos/files.js';
import {findUser} from './findUser.js';
import {replaceSports} from './sports.js';

export async function editProfile(context, userId, {sports, ...fields}) {
  const droppedPhotos = await context.db.transaction().execute(async db => {
    // The account may have been deleted while this body was on its way.
    await findUser(db, userId);
    if (Object.keys(fields).length > 0) {
      await db
        .updateTable('users')
        .set(fields)
        .where('id', '=', userId)
        .execute();
    }
    return sports ? replaceSports(db, userId, sports) : [];
  });
  await removePhotos(context, droppedPhotos);
  if (fields.displayName || fields.gender) {
    await context.boards.refreshUser(userId);
  }
}

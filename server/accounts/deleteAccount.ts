import type { Backend } from '../backend';
import { HttpError } from '../http/errors';
import { verifyPassword } from './passwords';

/** Removes a user and the inventories they own. What they did in other people's stays. */
export async function deleteAccount(
  { db, announcer }: Backend,
  userId: string,
  password: string,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!(await verifyPassword(password, user?.password_hash))) {
    // Not a 401, which tells a client that its session is over.
    throw new HttpError(403, 'wrong_password', 'The password is not right.');
  }

  const owned = await db.transaction().execute(async (tx) => {
    const inventories = await tx
      .deleteFrom('inventories')
      .where('owner_id', '=', userId)
      .returning('id')
      .execute();
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    return inventories;
  });
  for (const topic of [userId, ...owned.map(({ id }) => id)]) announcer.announce(topic);
}

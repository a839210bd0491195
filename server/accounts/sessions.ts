import type { Db } from '../db/schema';
import { hashToken, newToken } from './tokens';

export async function startSession(db: Db, userId: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      last_used_at: new Date().toISOString(),
    })
    .execute();
  return token;
}

export async function findSessionUser(db: Db, token: string): Promise<string | undefined> {
  const session = await db
    .selectFrom('sessions')
    .select('user_id')
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
  return session?.user_id;
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
}

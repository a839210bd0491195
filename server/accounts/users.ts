import { randomUUID } from 'node:crypto';

import { addMonths } from 'date-fns/addMonths';

import type { User } from '@/core/model';
import type { Plan } from '@/core/plans';

import type { Db, UsersTable } from '../db/schema';
import { HttpError } from '../http/errors';
import { hashPassword, verifyPassword } from './passwords';

interface Credentials {
  email: string;
  password: string;
}

export async function createUser(
  db: Db,
  { email, password, displayName }: Credentials & { displayName: string },
): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      password_hash: await hashPassword(password),
      display_name: displayName,
      plan: 'free',
      plan_renews_at: null,
      created_at: new Date().toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new HttpError(409, 'email_taken', 'An account with this email exists already.');
  return toUser(row);
}

export async function authenticate(db: Db, { email, password }: Credentials): Promise<User> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await verifyPassword(password, row?.password_hash)) || !row) {
    throw new HttpError(401, 'wrong_credentials', 'The email or password is not right.');
  }
  return toUser(row);
}

export async function readUser(db: Db, id: string): Promise<User> {
  return toUser(
    await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );
}

export async function setPlan(db: Db, id: string, plan: Plan): Promise<User> {
  const renewsAt = plan === 'free' ? null : addMonths(new Date(), 1).toISOString();
  return toUser(
    await db
      .updateTable('users')
      .set({ plan, plan_renews_at: renewsAt })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

function toUser(row: UsersTable): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.display_name,
    plan: row.plan,
    planRenewsAt: row.plan_renews_at,
    createdAt: row.created_at,
  };
}

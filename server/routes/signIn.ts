import { Hono } from 'hono';

import { type SignInReply, signInRequestSchema, signUpRequestSchema } from '@/core/protocol';

import { startSession } from '../accounts/sessions';
import { authenticate, createUser } from '../accounts/users';
import type { Backend } from '../backend';
import { readJson } from '../http/input';

/** The routes that need no token. */
export function signInRoutes({ db }: Backend): Hono {
  return new Hono()
    .post('/auth/account', async (c) => {
      const user = await createUser(db, await readJson(c, signUpRequestSchema));
      return c.json<SignInReply>({ token: await startSession(db, user.id), user }, 201);
    })
    .post('/auth/session', async (c) => {
      const user = await authenticate(db, await readJson(c, signInRequestSchema));
      return c.json<SignInReply>({ token: await startSession(db, user.id), user });
    });
}

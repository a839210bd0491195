import { Hono } from 'hono';

import { endSession } from '../accounts/sessions';
import { readUser } from '../accounts/users';
import type { Backend } from '../backend';
import type { Routes, SignedIn } from '../http/signedIn';

export function accountRoutes({ db }: Backend): Routes {
  return new Hono<SignedIn>()
    .get('/account', async (c) => c.json(await readUser(db, c.var.userId)))
    .delete('/auth/session', async (c) => {
      await endSession(db, c.var.token);
      return c.body(null, 204);
    });
}

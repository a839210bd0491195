import { Hono } from 'hono';

import { deleteAccountRequestSchema, planRequestSchema } from '@/core/protocol';

import { deleteAccount } from '../accounts/deleteAccount';
import { endSession } from '../accounts/sessions';
import { readUser, setPlan } from '../accounts/users';
import type { Backend } from '../backend';
import { readJson } from '../http/input';
import type { Routes, SignedIn } from '../http/signedIn';

export function accountRoutes(backend: Backend): Routes {
  const { db } = backend;
  return new Hono<SignedIn>()
    .get('/account', async (c) => c.json(await readUser(db, c.var.userId)))
    .put('/account/plan', async (c) => {
      const { plan } = await readJson(c, planRequestSchema);
      return c.json(await setPlan(db, c.var.userId, plan));
    })
    .delete('/account', async (c) => {
      const { password } = await readJson(c, deleteAccountRequestSchema);
      await deleteAccount(backend, c.var.userId, password);
      return c.body(null, 204);
    })
    .delete('/auth/session', async (c) => {
      await endSession(db, c.var.token);
      return c.body(null, 204);
    });
}

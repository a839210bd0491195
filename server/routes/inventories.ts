import { Hono } from 'hono';

import { inventoryRequestSchema } from '@/core/protocol';

import type { Backend } from '../backend';
import { idParam, readJson } from '../http/input';
import type { Routes, SignedIn } from '../http/signedIn';
import { createInventory, deleteInventory, updateInventory } from '../inventories/lifecycle';
import { listInventories, readSummary } from '../inventories/summaries';
import { watchInventories } from '../inventories/watch';

export function inventoryRoutes(backend: Backend): Routes {
  const { db } = backend;
  return new Hono<SignedIn>()
    .get('/inventories', async (c) => {
      const tag = c.req.query('wait');
      return c.json(
        tag
          ? await watchInventories(backend, c.var.userId, tag, c.req.raw.signal)
          : await listInventories(db, c.var.userId),
      );
    })
    .post('/inventories', async (c) => {
      const details = await readJson(c, inventoryRequestSchema);
      return c.json(await createInventory(backend, c.var.userId, details), 201);
    })
    .get('/inventories/:id', async (c) => c.json(await readSummary(db, c.var.userId, idParam(c))))
    .patch('/inventories/:id', async (c) => {
      const details = await readJson(c, inventoryRequestSchema.partial());
      return c.json(await updateInventory(backend, c.var.userId, idParam(c), details));
    })
    .delete('/inventories/:id', async (c) => {
      await deleteInventory(backend, c.var.userId, idParam(c));
      return c.body(null, 204);
    });
}

import { randomUUID } from 'node:crypto';

import { type Context, Hono } from 'hono';
import * as z from 'zod';

import type { Op } from '@/core/changes';
import type { Entity, RowOf } from '@/core/model';
import { parseChange } from '@/core/parseChange';
import { ruleFor } from '@/core/rules/decide';

import type { Backend } from '../backend';
import { notFound, refusalError } from '../http/errors';
import { checked, idParam, readJson } from '../http/input';
import { joinJson, jsonArray, sendJson } from '../http/rawJson';
import type { Routes, SignedIn } from '../http/signedIn';
import { requireAccess } from '../inventories/access';
import { withLedger } from '../stock/ledger';
import { listQuerySchema, listRows } from '../stock/listRows';
import { pageOfMovements, selectMovements } from '../stock/movements';
import { findRow } from '../stock/rows';

const COLLECTIONS = [
  { entity: 'folder', path: 'folders', listName: 'folders' },
  { entity: 'item', path: 'items', listName: 'items' },
  { entity: 'unit', path: 'units', listName: 'units' },
  { entity: 'fieldDef', path: 'field-defs', listName: 'fieldDefs' },
] as const;

const anyObject = z.looseObject({});

const historyQuerySchema = z.object({
  after: z.coerce.number().int().optional(),
  limit: z.coerce.number().int().min(1).max(1_000).default(100),
});

/** One row at a time. The writes are the same changes that `/sync` takes, made directly. */
export function stockRoutes(backend: Backend): Routes {
  const { db } = backend;
  const routes = new Hono<SignedIn>();

  function write(
    c: Context<SignedIn>,
    inventoryId: string,
    input: { entity: Entity; op: Op; payload: object },
  ): Promise<RowOf[Entity] | undefined> {
    const { userId } = c.var;
    return withLedger(backend, { userId, inventoryId, permission: 'edit' }, async (ledger) => {
      const parsed = parseChange(input);
      if (!parsed.ok) throw refusalError(parsed.refusal);
      await ledger.applyDirect(ruleFor(parsed.change));
      return ledger.stock.row(input.entity, parsed.change.payload.id);
    });
  }

  for (const { entity, path, listName } of COLLECTIONS) {
    routes
      .get(`/inventories/:id/${path}`, async (c) => {
        const access = await requireAccess(db, c.var.userId, idParam(c), 'read');
        const query = checked(listQuerySchema, c.req.query());
        const { rows, next } = await listRows(db, access, entity, query);
        return sendJson(c, joinJson({ next }, { [listName]: jsonArray(rows) }));
      })
      .post(`/inventories/:id/${path}`, async (c) => {
        const payload = { id: randomUUID(), ...(await readJson(c, anyObject)) };
        return c.json(await write(c, idParam(c), { entity, op: 'create', payload }), 201);
      })
      .get(`/${path}/:id`, async (c) => {
        const row = await findRow(db, entity, idParam(c));
        await requireAccess(db, c.var.userId, row.inventory_id, 'read');
        if (row.deleted_at !== null) throw notFound();
        return sendJson(c, row.body);
      })
      .patch(`/${path}/:id`, async (c) => {
        const payload = { ...(await readJson(c, anyObject)), id: idParam(c) };
        const { inventory_id } = await findRow(db, entity, payload.id);
        return c.json(await write(c, inventory_id, { entity, op: 'update', payload }));
      })
      .delete(`/${path}/:id`, async (c) => {
        const { id, inventory_id } = await findRow(db, entity, idParam(c));
        await write(c, inventory_id, { entity, op: 'delete', payload: { id } });
        return c.body(null, 204);
      });
  }

  return routes.get('/items/:id/movements', async (c) => {
    const item = await findRow(db, 'item', idParam(c));
    const access = await requireAccess(db, c.var.userId, item.inventory_id, 'read');
    const history = selectMovements(db, access).where('item_id', '=', item.id);
    return c.json(await pageOfMovements(history, checked(historyQuerySchema, c.req.query())));
  });
}

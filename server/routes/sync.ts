import { Hono } from 'hono';

import { LIMITS } from '@/core/limits';
import { syncRequestSchema } from '@/core/protocol';

import type { Backend } from '../backend';
import { readSnapshot } from '../db/database';
import { HttpError, refusalError } from '../http/errors';
import { idParam, readJson } from '../http/input';
import { joinJson, sendJson } from '../http/rawJson';
import type { Routes, SignedIn } from '../http/signedIn';
import { requireAccess } from '../inventories/access';
import { readChangesPage } from '../stock/changesPage';
import { withLedger } from '../stock/ledger';
import { replayQueue, resultOf } from '../stock/replayQueue';

export function syncRoutes(backend: Backend): Routes {
  const { db } = backend;
  return new Hono<SignedIn>()
    .get('/inventories/:id/changes', async (c) => {
      const page = await readSnapshot(db, async (snapshot) => {
        const access = await requireAccess(snapshot, c.var.userId, idParam(c), 'read');
        return readChangesPage(snapshot, access, { since: c.req.query('since') });
      });
      return sendJson(c, page);
    })
    .post('/sync', async (c) => {
      const { userId } = c.var;
      const request = await readJson(c, syncRequestSchema);
      const { inventoryId, since, deviceId, changes } = request;
      if (changes.length > LIMITS.syncChanges) {
        const message = `Send at most ${LIMITS.syncChanges} changes in one request.`;
        throw new HttpError(413, 'too_large', message);
      }

      // A viewer gets this far, to be told which of their earlier changes have receipts.
      const receipts = changes.length
        ? await withLedger(backend, { userId, inventoryId, permission: 'read' }, (ledger) =>
            replayQueue(ledger, request),
          )
        : [];
      const results = receipts.map(resultOf);
      const forbidden = results.some(({ code }) => code === 'forbidden');

      const reply = await readSnapshot(db, async (snapshot) => {
        const access = await requireAccess(snapshot, userId, inventoryId, 'read');
        return joinJson(
          {
            results,
            role: access.role,
            ...(forbidden && refusalError({ code: 'forbidden' }).body),
          },
          since === undefined
            ? {}
            : { page: await readChangesPage(snapshot, access, { since, deviceId, receipts }) },
        );
      });
      return sendJson(c, reply, forbidden ? 403 : 200);
    });
}

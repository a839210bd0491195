import { randomBytes, randomUUID } from 'node:crypto';

import type { InventorySummary } from '@/core/model';
import { NO_TOTALS, spellTotals } from '@/core/totals';

import type { Backend } from '../backend';
import { refusalError } from '../http/errors';
import { requireAccess } from './access';
import { readSummary, totalsToColumns } from './summaries';

interface Details {
  name: string;
  currency: string;
}

export function newEpoch(): string {
  return randomBytes(6).toString('hex');
}

export async function createInventory(
  { db, announcer }: Backend,
  userId: string,
  { id = randomUUID(), name, currency }: Details & { id?: string },
): Promise<InventorySummary> {
  const now = new Date().toISOString();
  await db.transaction().execute(async (tx) => {
    const taken = await tx
      .selectFrom('inventories')
      .select('owner_id')
      .where('id', '=', id)
      .executeTakeFirst();
    // The owner sending it again lost the first reply.
    if (taken?.owner_id === userId) return;
    if (taken) throw refusalError({ code: 'id_taken' });

    await tx
      .insertInto('inventories')
      .values({
        id,
        owner_id: userId,
        name,
        currency,
        epoch: newEpoch(),
        version: 0,
        ...totalsToColumns(spellTotals(NO_TOTALS)),
        created_at: now,
        updated_at: now,
      })
      .execute();
    await tx
      .insertInto('memberships')
      .values({ inventory_id: id, user_id: userId, role: 'owner', added_at: now })
      .execute();
  });
  announcer.announce(userId);
  return readSummary(db, userId, id);
}

export async function updateInventory(
  { db, announcer }: Backend,
  userId: string,
  id: string,
  { name, currency }: Partial<Details>,
): Promise<InventorySummary> {
  await db.transaction().execute(async (tx) => {
    await requireAccess(tx, userId, id, 'manage');
    await tx
      .updateTable('inventories')
      .set({ name, currency, updated_at: new Date().toISOString() })
      .where('id', '=', id)
      .execute();
  });
  announcer.announce(id);
  return readSummary(db, userId, id);
}

export async function deleteInventory(
  { db, announcer }: Backend,
  userId: string,
  id: string,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await requireAccess(tx, userId, id, 'manage');
    await tx.deleteFrom('inventories').where('id', '=', id).execute();
  });
  announcer.announce(id);
}

import { createHash } from 'node:crypto';

import { formatCursor } from '@/core/cursor';
import type { InventorySummary } from '@/core/model';
import type { InventoriesReply } from '@/core/protocol';
import type { SpelledTotals } from '@/core/totals';

import type { Db, InventoriesTable } from '../db/schema';
import { notFound } from '../http/errors';

type TotalsColumns = Pick<
  InventoriesTable,
  'folder_count' | 'item_count' | 'low_stock_count' | 'total_quantity' | 'total_value'
>;

/** The totals are kept with every write, so listing costs the same at any size. */
export async function listInventories(db: Db, userId: string): Promise<InventoriesReply> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('inventories', 'inventories.id', 'memberships.inventory_id')
    .innerJoin('users', 'users.id', 'inventories.owner_id')
    .selectAll('inventories')
    .select(['memberships.role', 'users.display_name'])
    .where('memberships.user_id', '=', userId)
    .orderBy('inventories.created_at')
    .orderBy('inventories.id')
    .execute();

  const inventories = rows.map((row): InventorySummary => ({
    id: row.id,
    ownerId: row.owner_id,
    ownerName: row.display_name,
    name: row.name,
    currency: row.currency,
    role: row.role,
    cursor: formatCursor({ epoch: row.epoch, head: row.version, itemsUpTo: row.version }),
    ...totalsFromColumns(row),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  }));
  const tag = createHash('sha256').update(JSON.stringify(inventories)).digest('base64url');
  return { inventories, tag };
}

export async function readSummary(db: Db, userId: string, id: string): Promise<InventorySummary> {
  const { inventories } = await listInventories(db, userId);
  const summary = inventories.find((inventory) => inventory.id === id);
  if (!summary) throw notFound();
  return summary;
}

export function totalsFromColumns(row: TotalsColumns): SpelledTotals {
  return {
    folderCount: row.folder_count,
    itemCount: row.item_count,
    lowStockCount: row.low_stock_count,
    totalQuantity: row.total_quantity,
    totalValue: row.total_value,
  };
}

export function totalsToColumns(totals: SpelledTotals): TotalsColumns {
  return {
    folder_count: totals.folderCount,
    item_count: totals.itemCount,
    low_stock_count: totals.lowStockCount,
    total_quantity: totals.totalQuantity,
    total_value: totals.totalValue,
  };
}

import type { Entity, RowOf, RowWrite } from '@/core/model';
import { heldCodeKey } from '@/core/stockTables';

import { inBatches } from '../db/batches';
import type { Db, StockTable } from '../db/schema';
import { notFound } from '../http/errors';

export const TABLE_OF = {
  folder: 'folders',
  item: 'items',
  unit: 'units',
  fieldDef: 'field_defs',
} as const satisfies Record<Entity, string>;

/** Only `storeRows` writes a body, so it needs no checking on the way out. */
export function parseRow<E extends Entity>(_entity: E, { body }: { body: string }): RowOf[E] {
  return JSON.parse(body) as RowOf[E];
}

/** A stored row from any inventory. Check access to its `inventory_id` before using it. */
export async function findRow(db: Db, entity: Entity, id: string): Promise<StockTable> {
  const row = await db
    .selectFrom(TABLE_OF[entity])
    .select(['id', 'inventory_id', 'version', 'deleted_at', 'body'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound();
  return row;
}

/** Each row may appear only once. */
export async function storeRows(db: Db, writes: readonly RowWrite[]): Promise<void> {
  const items = writes.flatMap((write) => (write.entity === 'item' ? write.row : []));
  await inBatches(items, (batch) =>
    db
      .insertInto('items')
      .values(
        batch.map((row) => ({
          ...columnsOf(row),
          folder_id: row.folderId,
          barcode_key: heldCodeKey(row),
        })),
      )
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          version: ref('excluded.version'),
          deleted_at: ref('excluded.deleted_at'),
          body: ref('excluded.body'),
          folder_id: ref('excluded.folder_id'),
          barcode_key: ref('excluded.barcode_key'),
        })),
      )
      .execute(),
  );

  for (const entity of ['folder', 'unit', 'fieldDef'] as const) {
    const rows = writes.flatMap((write) => (write.entity === entity ? columnsOf(write.row) : []));
    await inBatches(rows, (batch) =>
      db
        .insertInto(TABLE_OF[entity])
        .values(batch)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            version: ref('excluded.version'),
            deleted_at: ref('excluded.deleted_at'),
            body: ref('excluded.body'),
          })),
        )
        .execute(),
    );
  }
}

function columnsOf(row: RowOf[Entity]): StockTable {
  return {
    id: row.id,
    inventory_id: row.inventoryId,
    version: row.version,
    deleted_at: row.deletedAt,
    body: JSON.stringify(row),
  };
}

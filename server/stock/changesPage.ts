import { type Cursor, formatCursor, parseCursor } from '@/core/cursor';
import type { ChangesPage, PageRows } from '@/core/protocol';

import { inBatches } from '../db/batches';
import type { Db, ReceiptsTable } from '../db/schema';
import { joinJson, jsonArray } from '../http/rawJson';
import type { Access } from '../inventories/access';

const ITEMS_PER_PAGE = 2_000;

type Receipt = Pick<ReceiptsTable, 'change_id' | 'status' | 'item_id'>;

interface PageRequest {
  since: string | null | undefined;
  deviceId?: string;
  /** Of the changes that came with this request. */
  receipts?: readonly Receipt[];
}

/** The JSON of the next page after a cursor. Read it and `access` from one snapshot. */
export async function readChangesPage(
  db: Db,
  access: Access,
  { since, deviceId, receipts = [] }: PageRequest,
): Promise<string> {
  const { id: inventoryId, epoch, version: head } = access.inventory;
  const given = parseCursor(since);
  const reset = given?.epoch !== epoch || given.head > head;
  const from: Cursor = reset ? { epoch, head: 0, itemsUpTo: 0 } : given;

  const newer = async (table: 'folders' | 'units' | 'field_defs'): Promise<string> =>
    jsonArray(
      await db
        .selectFrom(table)
        .select('body')
        .where('inventory_id', '=', inventoryId)
        .where('version', '>', from.head)
        .execute(),
    );

  const items = await db
    .selectFrom('items')
    .select(['version', 'body'])
    .where('inventory_id', '=', inventoryId)
    .where('version', '>', from.itemsUpTo)
    .orderBy('version')
    .limit(ITEMS_PER_PAGE + 1)
    .execute();
  const more = items.length > ITEMS_PER_PAGE;
  if (more) items.pop();
  const itemsUpTo = more ? (items.at(-1)?.version ?? head) : head;

  // Another tab of the same device may have sent changes too, or a reply may have been lost.
  const earlier = reset || !deviceId ? [] : await receiptsAfter(db, access, deviceId, from.head);
  const settled = [...earlier, ...receipts].filter(({ status }) => status === 'applied');

  // A settled change stops being replayed, so its item cannot wait for a later page.
  const itemIds = more ? [...new Set(settled.flatMap(({ item_id }) => item_id ?? []))] : [];
  const ahead = await inBatches(itemIds, (batch) =>
    db.selectFrom('items').select(['version', 'body']).where('id', 'in', batch).execute(),
  );

  const plain: Omit<ChangesPage, keyof PageRows> = {
    role: access.role,
    cursor: formatCursor({ epoch, head, itemsUpTo }),
    reset,
    more,
    settled: [...new Set(settled.map(({ change_id }) => change_id))],
  };
  const rows: Record<keyof PageRows, string> = {
    folders: await newer('folders'),
    units: await newer('units'),
    fieldDefs: await newer('field_defs'),
    items: jsonArray([...items, ...ahead.filter(({ version }) => version > itemsUpTo)]),
  };
  return joinJson(plain, rows);
}

function receiptsAfter(
  db: Db,
  { inventory, userId }: Access,
  deviceId: string,
  version: number,
): Promise<Receipt[]> {
  return db
    .selectFrom('receipts')
    .select(['change_id', 'status', 'item_id'])
    .where('inventory_id', '=', inventory.id)
    .where('device_id', '=', deviceId)
    .where('version', '>', version)
    .where('user_id', '=', userId)
    .execute();
}

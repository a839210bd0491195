import * as z from 'zod';

import { cleanScan, keysToTry } from '@/core/barcode';
import { idRule } from '@/core/fields';
import type { Entity } from '@/core/model';

import type { Db } from '../db/schema';
import type { Access } from '../inventories/access';
import { TABLE_OF } from './rows';

const LARGEST_PAGE = 1_000;

export const listQuerySchema = z.object({
  after: idRule.optional(),
  limit: z.coerce.number().int().min(1).max(LARGEST_PAGE).default(LARGEST_PAGE),
  barcode: z.string().optional(),
  /** `null` or nothing after the equals sign means the top level. */
  folderId: z.union([z.enum(['', 'null']).transform(() => null), idRule]).optional(),
});

/** One page of an inventory's live rows, in the order of their ids. */
export async function listRows(
  db: Db,
  { inventory }: Access,
  entity: Entity,
  { after, limit, barcode, folderId }: z.output<typeof listQuerySchema>,
): Promise<{ rows: { body: string }[]; next: string | null }> {
  let query = db
    .selectFrom(TABLE_OF[entity])
    .select(['id', 'body'])
    .where('inventory_id', '=', inventory.id)
    .where('deleted_at', 'is', null)
    .limit(limit + 1);
  if (after !== undefined) query = query.where('id', '>', after);
  if (entity === 'item' && folderId !== undefined) {
    query = query.where('folder_id', folderId === null ? 'is' : '=', folderId);
  }
  if (entity === 'item' && barcode !== undefined) {
    // A code has one holder, and asking for an order would steer the query off the code's index.
    for (const key of keysToTry(cleanScan(barcode))) {
      const rows = await query.where('barcode_key', '=', key).execute();
      if (rows.length) return { rows, next: null };
    }
    return { rows: [], next: null };
  }

  const found = await query.orderBy('id').execute();
  const rows = found.slice(0, limit);
  return { rows, next: found.length > limit ? (rows.at(-1)?.id ?? null) : null };
}

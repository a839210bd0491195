import type { SelectQueryBuilder } from 'kysely';

import type { Movement } from '@/core/model';

import type { Db, Tables } from '../db/schema';
import type { Access } from '../inventories/access';

type MovementsQuery = SelectQueryBuilder<Tables, 'movements', Movement & { version: number }>;

/** An inventory's Movements as the API gives them, newest first, for the caller to narrow. */
export function selectMovements(db: Db, { inventory }: Access): MovementsQuery {
  return db
    .selectFrom('movements')
    .select((query) => [
      'id',
      'version',
      'item_id as itemId',
      'type',
      'cause',
      'qty_delta as qtyDelta',
      'quantity_after as quantityAfter',
      'from_folder_id as fromFolderId',
      'to_folder_id as toFolderId',
      'note',
      'by_user_id as byUserId',
      query
        .selectFrom('users')
        .select('display_name')
        .whereRef('users.id', '=', 'movements.by_user_id')
        .as('byName'),
      'at',
    ])
    .where('inventory_id', '=', inventory.id)
    .orderBy('version', 'desc');
}

export async function pageOfMovements(
  query: MovementsQuery,
  { after, limit }: { after?: number; limit: number },
): Promise<{ movements: Movement[]; next: string | null }> {
  const rest = after === undefined ? query : query.where('version', '<', after);
  const found = await rest.limit(limit + 1).execute();
  const movements = found.slice(0, limit);
  return { movements, next: found.length > limit ? String(movements.at(-1)?.version) : null };
}

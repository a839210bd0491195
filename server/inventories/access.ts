import { can, type Permission, type Role } from '@/core/roles';

import type { Db, InventoriesTable } from '../db/schema';
import { notFound, refusalError } from '../http/errors';

/** Proof that a user was let into an inventory. Whatever reads or writes stock asks for one. */
export interface Access {
  userId: string;
  role: Role;
  inventory: InventoriesTable;
}

/**
 * The one check of membership and role. To a stranger an inventory does not exist. For a write,
 * call it inside the transaction, so that a role cannot change between the check and the write.
 */
export async function requireAccess(
  db: Db,
  userId: string,
  inventoryId: string,
  permission: Permission,
): Promise<Access> {
  const found = await db
    .selectFrom('memberships')
    .innerJoin('inventories', 'inventories.id', 'memberships.inventory_id')
    .selectAll('inventories')
    .select('memberships.role')
    .where('memberships.inventory_id', '=', inventoryId)
    .where('memberships.user_id', '=', userId)
    .executeTakeFirst();
  if (!found) throw notFound();
  const { role, ...inventory } = found;
  if (!can(role, permission)) throw refusalError({ code: 'forbidden' });
  return { userId, role, inventory };
}

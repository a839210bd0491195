import type { InventoryCopy } from '@/db/inventoryCopy';
import { ApiError } from '@/services/api/client';
import { getInventoryIdOf } from '@/services/api/inventories';
import type { Session } from '@/services/session';

/** What a web address names. */
export interface Subject {
  kind: 'inventory' | 'folder' | 'item';
  id: string;
}

/** The copy that holds the subject, if it is in memory. */
export function peekCopy({ copies }: Session, { kind, id }: Subject): InventoryCopy | undefined {
  return kind === 'inventory'
    ? copies.peek(id)
    : copies.opened().find(({ stock }) => stock.row(kind, id));
}

/** Looks on the device first, so that a link opens without a signal. Null when nobody knows it. */
export async function findCopy(session: Session, subject: Subject): Promise<InventoryCopy | null> {
  const { kind, id } = subject;
  if (kind === 'inventory') return session.openInventory(id);
  let copy = peekCopy(session, subject);
  for (const storedId of copy ? [] : await session.copies.storedIds()) {
    await session.copies.open(storedId);
    if ((copy = peekCopy(session, subject))) break;
  }
  try {
    return await session.openInventory(
      copy?.owner.inventoryId ?? (await getInventoryIdOf(session.api, kind, id)),
    );
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

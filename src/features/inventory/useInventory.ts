import { createContext, useContext, useSyncExternalStore } from 'react';

import type { InventoryCopy } from '@/db/inventoryCopy';
import type { ShownStock } from '@/db/shownStock';

export interface OpenInventory {
  id: string;
  name: string;
  currency: string;
  canEdit: boolean;
  copy: InventoryCopy;
}

export const InventoryContext = createContext<OpenInventory | null>(null);

export function useInventory(): OpenInventory {
  const inventory = useContext(InventoryContext);
  if (!inventory) throw new Error('This screen needs an InventoryGate above it.');
  return inventory;
}

/** Renders again only when what `select` returns is another value, so it must not build one. */
export function useStock<T>(select: (stock: ShownStock, copy: InventoryCopy) => T): T {
  const { copy } = useInventory();
  return useSyncExternalStore(copy.subscribe, () => select(copy.stock, copy));
}

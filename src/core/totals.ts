import {
  type Decimal,
  fromScaled,
  PRICE_SCALE,
  QUANTITY_SCALE,
  toScaled,
  VALUE_SCALE,
} from './decimal';
import { type Folder, type InventorySummary, isLive, type Item } from './model';

/** Exact sums. `quantity` and `value` are scaled; `spellTotals` makes decimals of them. */
export interface Totals {
  readonly folderCount: number;
  readonly itemCount: number;
  readonly lowStockCount: number;
  readonly quantity: bigint;
  readonly value: bigint;
}

export type SpelledTotals = Pick<
  InventorySummary,
  'folderCount' | 'itemCount' | 'lowStockCount' | 'totalQuantity' | 'totalValue'
>;

export const NO_TOTALS: Totals = {
  folderCount: 0,
  itemCount: 0,
  lowStockCount: 0,
  quantity: 0n,
  value: 0n,
};

const ONE_FOLDER: Totals = { ...NO_TOTALS, folderCount: 1 };

/** What one item adds to every folder above it. A deleted or missing one adds nothing. */
export function itemTotals(item: Item | undefined): Totals {
  if (!isLive(item)) return NO_TOTALS;
  const quantity = toScaled(item.quantity, QUANTITY_SCALE);
  return {
    folderCount: 0,
    itemCount: 1,
    lowStockCount: item.lowStock ? 1 : 0,
    quantity,
    value: quantity * toScaled(item.unitPrice, PRICE_SCALE),
  };
}

/** What one folder adds by itself, its contents aside. */
export function folderTotals(folder: Folder | undefined): Totals {
  return isLive(folder) ? ONE_FOLDER : NO_TOTALS;
}

/** `totals` with one part of it exchanged for another. */
export function exchangeTotals(totals: Totals, before: Totals, after: Totals): Totals {
  return {
    folderCount: totals.folderCount - before.folderCount + after.folderCount,
    itemCount: totals.itemCount - before.itemCount + after.itemCount,
    lowStockCount: totals.lowStockCount - before.lowStockCount + after.lowStockCount,
    quantity: totals.quantity - before.quantity + after.quantity,
    value: totals.value - before.value + after.value,
  };
}

export function addTotals(a: Totals, b: Totals): Totals {
  return exchangeTotals(a, NO_TOTALS, b);
}

export function itemValue(item: Item): Decimal {
  return fromScaled(itemTotals(item).value, VALUE_SCALE);
}

export function spellTotals({ quantity, value, ...counts }: Totals): SpelledTotals {
  return {
    ...counts,
    totalQuantity: fromScaled(quantity, QUANTITY_SCALE),
    totalValue: fromScaled(value, VALUE_SCALE),
  };
}

export function readTotals(spelled: SpelledTotals): Totals {
  return {
    folderCount: spelled.folderCount,
    itemCount: spelled.itemCount,
    lowStockCount: spelled.lowStockCount,
    quantity: toScaled(spelled.totalQuantity, QUANTITY_SCALE),
    value: toScaled(spelled.totalValue, VALUE_SCALE),
  };
}

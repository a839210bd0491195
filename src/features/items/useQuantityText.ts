import type { Item } from '@/core/model';

import { useStock } from '../inventory/useInventory';
import { numbers } from '../shared/words';

/** An item's quantity with its unit: `2.5 kg`. */
export function useQuantityText(item: Item | undefined): string {
  const unit = useStock((stock) => stock.live('unit', item?.unitId ?? null)?.name);
  const quantity = numbers.quantity(item?.quantity ?? '0');
  return unit ? `${quantity} ${unit}` : quantity;
}

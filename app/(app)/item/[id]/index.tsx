import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InventoryGate } from '@/features/inventory/InventoryGate';
import { ItemScreen } from '@/features/items/ItemScreen';

export default function ItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <InventoryGate kind="item" id={id}>
      <ItemScreen id={id} />
    </InventoryGate>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InventoryGate } from '@/features/inventory/InventoryGate';
import { ExistingItemEditScreen } from '@/features/items/ItemEditScreen';

export default function EditItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <InventoryGate edits kind="item" id={id}>
      <ExistingItemEditScreen id={id} />
    </InventoryGate>
  );
}

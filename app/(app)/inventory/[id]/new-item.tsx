import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InventoryGate } from '@/features/inventory/InventoryGate';
import { ItemEditScreen } from '@/features/items/ItemEditScreen';
import { barcodeFromAddress } from '@/features/shared/addresses';

export default function NewItemRoute(): ReactElement {
  const { id, folderId, code } = useLocalSearchParams<{
    id: string;
    folderId?: string;
    code?: string;
  }>();
  return (
    <InventoryGate edits kind="inventory" id={id}>
      <ItemEditScreen folderId={folderId ?? null} barcode={barcodeFromAddress(code)} />
    </InventoryGate>
  );
}

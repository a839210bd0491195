import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InventoryGate } from '@/features/inventory/InventoryGate';
import { ScanScreen } from '@/features/scan/ScanScreen';

export default function ScanRoute(): ReactElement {
  const { id, folderId } = useLocalSearchParams<{ id: string; folderId?: string }>();
  return (
    <InventoryGate kind="inventory" id={id}>
      <ScanScreen folderId={folderId ?? null} />
    </InventoryGate>
  );
}

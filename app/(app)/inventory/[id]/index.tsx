import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FolderScreen } from '@/features/folders/FolderScreen';
import { InventoryGate } from '@/features/inventory/InventoryGate';

export default function InventoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <InventoryGate kind="inventory" id={id}>
      <FolderScreen folderId={null} />
    </InventoryGate>
  );
}

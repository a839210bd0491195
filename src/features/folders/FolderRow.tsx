import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { spellTotals } from '@/core/totals';
import { ChevronRight, Folder } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { useColors } from '@/ui/theme';
import { Thumbnail } from '@/ui/Thumbnail';

import { useInventory, useStock } from '../inventory/useInventory';
import { folderAddress } from '../shared/addresses';
import { sayTotals } from '../shared/words';

export function FolderRow({ id }: { id: string }): ReactElement | null {
  const inventory = useInventory();
  const { quiet } = useColors();
  const name = useStock((stock) => stock.live('folder', id)?.name);
  const totals = spellTotals(useStock((stock) => stock.totalsOf(id)));
  if (name === undefined) return null;
  return (
    <ListRow
      testID="folder-row"
      title={name}
      subtitle={sayTotals(totals, inventory.currency)}
      leading={<Thumbnail icon={Folder} tone="accent" />}
      accessory={<ChevronRight size={20} color={quiet} />}
      onPress={() => router.push(folderAddress(inventory.id, id))}
    />
  );
}

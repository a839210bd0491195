import type { ReactElement } from 'react';

import type { FolderRef } from '@/core/model';
import { spellTotals } from '@/core/totals';
import { useTranslation } from '@/i18n';

import { useInventory, useStock } from '../inventory/useInventory';
import { Figures } from '../shared/Figures';
import { numbers } from '../shared/words';

export function TotalsStrip({ folderId }: { folderId: FolderRef }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useInventory();
  const totals = spellTotals(useStock((stock) => stock.totalsOf(folderId)));
  const figures = [
    { label: t('folders.totals.folders'), figure: numbers.quantity(String(totals.folderCount)) },
    { label: t('folders.totals.items'), figure: numbers.quantity(String(totals.itemCount)) },
    { label: t('folders.totals.quantity'), figure: numbers.quantity(totals.totalQuantity) },
    { label: t('folders.totals.value'), figure: numbers.money(totals.totalValue, currency) },
  ];
  return <Figures testID="totals" figures={figures} />;
}

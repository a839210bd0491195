import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { selectInventory } from '@/store/selectors';
import { Callout } from '@/ui/Callout';
import { Download } from '@/ui/icons';

import { useAppSelector } from '../session/useSession';
import { numbers } from '../shared/words';
import { useInventory, useStock } from './useInventory';

/** Says that the totals on screen are not yet the whole. */
export function DownloadProgress(): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useInventory();
  const held = useStock((stock, copy) => (copy.complete ? null : stock.totalsOf(null).itemCount));
  const total = useAppSelector((state) =>
    held === null ? 0 : selectInventory(state, id)?.itemCount,
  );
  if (held === null) return null;
  const figures = {
    held: numbers.quantity(String(held)),
    total: numbers.quantity(String(total ?? held)),
  };
  return <Callout tone="info" icon={Download} message={t('sync.downloading', figures)} />;
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { itemValue } from '@/core/totals';
import { useTranslation } from '@/i18n';
import { Package, TriangleAlert } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';
import { Thumbnail } from '@/ui/Thumbnail';

import { useInventory, useStock } from '../inventory/useInventory';
import { numbers } from '../shared/words';
import { useQuantityText } from './useQuantityText';

export function ItemRow({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useInventory();
  const item = useStock((stock) => stock.live('item', id));
  const quantity = useQuantityText(item);
  if (!item) return null;

  const { name, lowStock } = item;
  const value = item.unitPrice === '0' ? null : numbers.money(itemValue(item), currency);
  const label = [t('items.rowLabel', { name, quantity }), value, lowStock && t('items.lowStock')];
  return (
    <ListRow
      testID="item-row"
      title={name}
      subtitle={[value, item.barcode].filter(Boolean).join(' · ')}
      label={label.filter(Boolean).join(', ')}
      leading={<Thumbnail icon={Package} />}
      accessory={
        <Pill
          label={quantity}
          tone={lowStock ? 'warning' : 'neutral'}
          icon={lowStock ? TriangleAlert : undefined}
        />
      }
      onPress={() => router.push(`/item/${id}`)}
    />
  );
}

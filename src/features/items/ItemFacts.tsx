import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/core/model';
import { useTranslation } from '@/i18n';
import { Card } from '@/ui/Card';
import { gaps } from '@/ui/theme';
import { Txt } from '@/ui/Txt';

import { numbers } from '../shared/words';

/** Whichever of an item's other fields are filled in. */
export function ItemFacts({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const facts = [
    { label: t('items.barcode'), text: item.barcode },
    { label: t('items.minLevel'), text: item.minLevel && numbers.quantity(item.minLevel) },
    { label: t('items.tags'), text: item.tags.join(', ') },
    { label: t('items.notes'), text: item.notes },
  ].filter(({ text }) => text);
  if (facts.length === 0) return null;
  return (
    <Card style={styles.card}>
      {facts.map(({ label, text }) => (
        <View key={label}>
          <Txt variant="caption" tone="quiet">
            {label}
          </Txt>
          <Txt selectable>{text}</Txt>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: gaps.md, padding: gaps.lg } });

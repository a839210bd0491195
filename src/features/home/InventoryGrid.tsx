import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InventorySummary } from '@/core/model';
import { SectionLabel } from '@/ui/SectionLabel';
import { gaps, useLayoutSize } from '@/ui/theme';

import { InventoryTile } from './InventoryTile';

const COLUMNS = { phone: 2, tablet: 3, desktop: 4 };

interface Props {
  title: string;
  inventories: InventorySummary[];
}

export function InventoryGrid({ title, inventories }: Props): ReactElement | null {
  const width = `${100 / COLUMNS[useLayoutSize()]}%` as const;
  if (inventories.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.grid}>
        {inventories.map((inventory) => (
          <View key={inventory.id} style={[styles.cell, { width }]}>
            <InventoryTile inventory={inventory} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: gaps.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -gaps.md / 2 },
  cell: { padding: gaps.md / 2 },
});

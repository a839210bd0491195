import { router } from 'expo-router';
import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InventorySummary } from '@/core/model';
import { spellTotals } from '@/core/totals';
import { useTranslation } from '@/i18n';
import { Warehouse } from '@/ui/icons';
import { Tappable } from '@/ui/Tappable';
import { corners, gaps, tileColors } from '@/ui/theme';
import { Txt } from '@/ui/Txt';

import { useSession } from '../session/useSession';
import { folderAddress } from '../shared/addresses';
import { sayTotals } from '../shared/words';

export function InventoryTile({ inventory }: { inventory: InventorySummary }): ReactElement {
  const { t } = useTranslation();
  const { copies } = useSession();
  // The device's copy also counts the edits that have not reached the server.
  const kept = useSyncExternalStore(copies.subscribe, () => {
    const copy = copies.peek(inventory.id);
    return copy?.complete ? copy.stock.totalsOf(null) : undefined;
  });
  const totals = kept ? spellTotals(kept) : inventory;
  const line = sayTotals(totals, inventory.currency);
  const role = t(`home.role.${inventory.role}`);
  const { fill, ink: color } = tileColors(inventory.id);

  return (
    <Tappable
      ringOutside
      label={`${inventory.name}, ${role}, ${line}`}
      onPress={() => router.push(folderAddress(inventory.id, null))}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <View style={[styles.badge, { borderColor: color }]}>
        <Txt variant="caption" style={{ color }}>
          {role}
        </Txt>
      </View>
      <Warehouse size={44} strokeWidth={1.5} color={color} style={styles.mark} />
      <View>
        <Txt variant="heading" numberOfLines={2} style={{ color }}>
          {inventory.name}
        </Txt>
        <Txt variant="small" numeric style={{ color }}>
          {line}
        </Txt>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 172,
    justifyContent: 'space-between',
    gap: gaps.sm,
    padding: gaps.md,
    borderRadius: corners.lg,
  },
  badge: {
    alignSelf: 'flex-end',
    paddingHorizontal: gaps.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: corners.pill,
  },
  mark: { alignSelf: 'center' },
});

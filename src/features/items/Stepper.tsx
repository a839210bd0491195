import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { fromScaled } from '@/core/decimal';
import type { Item } from '@/core/model';
import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui/IconButton';
import { Minus, Plus } from '@/ui/icons';
import { gaps } from '@/ui/theme';
import { Txt } from '@/ui/Txt';

import { useInventory, useStock } from '../inventory/useInventory';
import { useSession } from '../session/useSession';
import { accepted } from '../shared/words';
import { useQuantityText } from './useQuantityText';

/** How many characters of the largest type fit between the buttons on a small phone. */
const ROOM_FOR_DISPLAY = 6;

/** The quantity, with a step down and a step up for those who may edit. */
export function Stepper({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useSession();
  const { copy, canEdit } = useInventory();
  const decimals = useStock((stock) => stock.live('unit', item.unitId)?.decimals ?? 0);
  const quantity = useQuantityText(item);

  function step(direction: bigint): void {
    const done = accepted(editor.step(copy, item.id, fromScaled(direction, decimals)));
    // Not every phone can vibrate, and the step has been made either way.
    if (done && Platform.OS !== 'web') selectionAsync().catch(() => undefined);
  }

  return (
    <View style={styles.stepper}>
      {canEdit && (
        <IconButton
          variant="outlined"
          icon={Minus}
          label={t('items.decrease')}
          disabled={item.quantity === '0'}
          onPress={() => step(-1n)}
          style={styles.button}
        />
      )}
      <Txt
        testID="quantity"
        variant={quantity.length > ROOM_FOR_DISPLAY ? 'figure' : 'display'}
        center
        aria-live="polite"
        style={styles.quantity}
      >
        {quantity}
      </Txt>
      {canEdit && (
        <IconButton
          variant="filled"
          icon={Plus}
          label={t('items.increase')}
          onPress={() => step(1n)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    width: '100%',
    maxWidth: 360,
  },
  quantity: { flex: 1, minWidth: 0 },
  button: { width: 64, height: 64 },
});

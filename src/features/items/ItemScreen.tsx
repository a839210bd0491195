import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/core/model';
import { itemValue } from '@/core/totals';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Pencil, Trash, TriangleAlert } from '@/ui/icons';
import { Page } from '@/ui/Page';
import { Pill } from '@/ui/Pill';
import { gaps } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { Txt } from '@/ui/Txt';
import { useConfirm } from '@/ui/useConfirm';

import { Breadcrumb } from '../folders/Breadcrumb';
import { useInventory, useStock } from '../inventory/useInventory';
import { useSession } from '../session/useSession';
import { folderAddress, goBack } from '../shared/addresses';
import { Figures } from '../shared/Figures';
import { NotFound } from '../shared/NotFound';
import { accepted, numbers } from '../shared/words';
import { ItemFacts } from './ItemFacts';
import { Stepper } from './Stepper';

export function ItemScreen({ id }: { id: string }): ReactElement {
  const item = useStock((stock) => stock.live('item', id));
  return item ? <ItemDetail item={item} /> : <NotFound />;
}

function ItemDetail({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useSession();
  const { copy, currency, canEdit } = useInventory();
  const confirm = useConfirm();
  const { id, name } = item;
  const leave = (): void => goBack(folderAddress(item.inventoryId, item.folderId));

  async function remove(): Promise<void> {
    const question = {
      title: t('items.deleteTitle', { name }),
      action: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    if (!accepted(editor.submit(copy, { entity: 'item', op: 'delete', payload: { id } }))) return;
    leave();
    const undo = (): void =>
      void accepted(
        editor.submit(copy, { entity: 'item', op: 'update', payload: { id, restore: true } }),
      );
    showToast({
      message: t('items.deleted', { name }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  const figures = [
    { label: t('items.unitPrice'), figure: numbers.price(item.unitPrice, currency) },
    { label: t('items.value'), figure: numbers.money(itemValue(item), currency) },
  ];
  return (
    <Page
      title={name}
      onBack={leave}
      width="narrow"
      scroll
      contentStyle={styles.page}
      footer={
        canEdit && (
          <>
            <Button
              grow
              variant="secondary"
              icon={Trash}
              label={t('common.delete')}
              onPress={remove}
            />
            <Button
              grow
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => router.push(`/item/${id}/edit`)}
            />
          </>
        )
      }
    >
      <Breadcrumb folderId={item.folderId} />
      <Card style={styles.stock}>
        <Txt variant="label" tone="quiet">
          {t('items.quantity')}
        </Txt>
        <Stepper item={item} />
        {item.lowStock && (
          <View>
            <Pill tone="warning" icon={TriangleAlert} label={t('items.lowStock')} />
          </View>
        )}
      </Card>
      <Figures figures={figures} />
      <ItemFacts item={item} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: gaps.md, paddingTop: 0 },
  stock: { alignItems: 'center', gap: gaps.sm, padding: gaps.lg },
});

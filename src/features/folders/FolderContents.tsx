import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { FolderRef } from '@/core/model';
import { useTranslation } from '@/i18n';
import { Empty } from '@/ui/Empty';
import { PackageOpen } from '@/ui/icons';
import { Loading } from '@/ui/Loading';
import { LongList } from '@/ui/LongList';
import { gaps } from '@/ui/theme';

import { useInventory, useStock } from '../inventory/useInventory';
import { ItemRow } from '../items/ItemRow';
import { FolderRow } from './FolderRow';

const keyOf = (id: string): string => id;
// FlashList would otherwise hold the first row in place, and hide one added above it.
const FOLLOW_TOP = { disabled: true };

/** Subfolders, then items. The list holds ids only; each row follows its own data. */
export function FolderContents({ folderId }: { folderId: FolderRef }): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useInventory();
  const complete = useStock((_, copy) => copy.complete);
  const folderIds = useStock((stock) => stock.folderIdsIn(folderId));
  const itemIds = useStock((stock) => stock.itemIdsIn(folderId));
  const ids = useMemo(() => folderIds.concat(itemIds), [folderIds, itemIds]);

  const folderCount = folderIds.length;
  const isFolder = useCallback(
    (_: string, index: number) => Number(index < folderCount),
    [folderCount],
  );
  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item: id, index }) => (
      <View style={styles.row}>
        {isFolder(id, index) ? <FolderRow id={id} /> : <ItemRow id={id} />}
      </View>
    ),
    [isFolder],
  );

  if (ids.length === 0) {
    if (!complete) return <Loading />;
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <Empty
          icon={PackageOpen}
          title={t(canEdit ? 'folders.emptyTitle' : 'folders.emptyForViewer')}
          body={canEdit ? t('folders.emptyBody') : undefined}
        />
      </ScrollView>
    );
  }
  return (
    <LongList
      testID="contents"
      data={ids}
      keyExtractor={keyOf}
      getItemType={isFolder}
      renderItem={renderRow}
      maintainVisibleContentPosition={FOLLOW_TOP}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: gaps.xs },
  row: { paddingHorizontal: gaps.lg, paddingBottom: gaps.sm },
  empty: { flexGrow: 1 },
});

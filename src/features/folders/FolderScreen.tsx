import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FolderRef } from '@/core/model';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { FolderPlus, Plus, ScanBarcode } from '@/ui/icons';
import { Page } from '@/ui/Page';
import { gaps } from '@/ui/theme';

import { DownloadProgress } from '../inventory/DownloadProgress';
import { useInventory, useStock } from '../inventory/useInventory';
import { folderAddress, goBack, newItemAddress, scanAddress } from '../shared/addresses';
import { NotFound } from '../shared/NotFound';
import { Breadcrumb } from './Breadcrumb';
import { FolderContents } from './FolderContents';
import { NewFolderDialog } from './NewFolderDialog';
import { TotalsStrip } from './TotalsStrip';

export function FolderScreen({ folderId }: { folderId: FolderRef }): ReactElement {
  const { t } = useTranslation();
  const { id, name, canEdit } = useInventory();
  const folder = useStock((stock) => stock.live('folder', folderId));
  const [naming, setNaming] = useState(false);
  if (folderId !== null && !folder) return <NotFound />;

  return (
    <Page
      title={folder?.name ?? name}
      onBack={() => goBack(folder ? folderAddress(id, folder.parentId) : '/')}
      footer={
        <>
          {canEdit && (
            <>
              <IconButton
                variant="outlined"
                icon={FolderPlus}
                label={t('folders.newFolder')}
                onPress={() => setNaming(true)}
              />
              <Button
                style={styles.longAction}
                variant="secondary"
                icon={Plus}
                label={t('items.newItem')}
                onPress={() => router.push(newItemAddress(id, folderId))}
              />
            </>
          )}
          <Button
            grow
            icon={ScanBarcode}
            label={t('scan.title')}
            onPress={() => router.push(scanAddress(id, folderId))}
          />
        </>
      }
    >
      <View style={styles.summary}>
        <Breadcrumb folderId={folderId} />
        <TotalsStrip folderId={folderId} />
        <DownloadProgress />
      </View>
      <FolderContents folderId={folderId} />
      {naming && <NewFolderDialog parentId={folderId} onClose={() => setNaming(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  // An equal share of a small phone's footer would wrap its label.
  longAction: { flexGrow: 0.2 },
  summary: { gap: gaps.xs, paddingHorizontal: gaps.lg, paddingBottom: gaps.sm },
});

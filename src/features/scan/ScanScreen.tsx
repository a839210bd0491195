import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FolderRef } from '@/core/model';
import { useTranslation } from '@/i18n';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { ArrowRight } from '@/ui/icons';
import { Page } from '@/ui/Page';
import { contentWidths, gaps, SchemeContext } from '@/ui/theme';

import { useInventory, useStock } from '../inventory/useInventory';
import { folderAddress, goBack } from '../shared/addresses';
import { CameraArea } from './CameraArea';
import { useFindByCode } from './useFindByCode';

export function ScanScreen({ folderId }: { folderId: FolderRef }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useInventory();
  const folderName = useStock((stock) => stock.live('folder', folderId)?.name);
  const { find, problem } = useFindByCode(folderId);
  const [typed, setTyped] = useState('');
  const findTyped = (): void => find(typed, 'keyboard');

  return (
    <SchemeContext value="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <Page
        title={t('scan.title')}
        subtitle={folderName ?? name}
        onBack={() => goBack(folderAddress(id, folderId))}
        width="full"
      >
        <View style={styles.camera}>
          <CameraArea onRead={(code) => find(code, 'camera')} />
        </View>
        <Field
          label={t('scan.typedLabel')}
          value={typed}
          error={problem}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setTyped}
          onSubmitEditing={findTyped}
          trailing={<IconButton icon={ArrowRight} label={t('scan.find')} onPress={findTyped} />}
          style={styles.typed}
        />
      </Page>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  typed: { width: '100%', maxWidth: contentWidths.narrow, alignSelf: 'center', padding: gaps.lg },
});

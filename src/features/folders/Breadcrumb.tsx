import { type Href, router } from 'expo-router';
import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { FolderRef } from '@/core/model';
import { useTranslation } from '@/i18n';
import { ChevronRight } from '@/ui/icons';
import { Tappable } from '@/ui/Tappable';
import { corners, gaps, useColors } from '@/ui/theme';
import { Txt } from '@/ui/Txt';

import { useInventory, useStock } from '../inventory/useInventory';
import { folderAddress } from '../shared/addresses';

/** The way from Home down to a folder. It scrolls sideways, and starts at its deep end. */
export function Breadcrumb({ folderId }: { folderId: FolderRef }): ReactElement {
  const { t } = useTranslation();
  const { id, name, copy } = useInventory();
  const { quiet } = useColors();
  const scroller = useRef<ScrollView>(null);
  // Follows a move or a rename of any folder on the way.
  useStock((stock) =>
    stock
      .trailTo(folderId)
      .map((folder) => folder.id + folder.name)
      .join(),
  );
  const crumbs: { name: string; address: Href }[] = [
    { name: t('home.title'), address: '/' },
    { name, address: folderAddress(id, null) },
    ...copy.stock
      .trailTo(folderId)
      .map((folder) => ({ name: folder.name, address: folderAddress(id, folder.id) })),
  ];

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="navigation"
      aria-label={t('folders.breadcrumb')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.trail}
    >
      {crumbs.map((crumb, index) => (
        <Fragment key={index}>
          {index > 0 && <ChevronRight size={14} color={quiet} />}
          <Tappable
            role="link"
            label={crumb.name}
            onPress={() => router.dismissTo(crumb.address)}
            style={styles.crumb}
          >
            <Txt
              variant="smallStrong"
              tone={index === crumbs.length - 1 ? 'ink' : 'accent'}
              numberOfLines={1}
            >
              {crumb.name}
            </Txt>
          </Tappable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -gaps.xs },
  trail: { alignItems: 'center' },
  crumb: {
    minHeight: 44,
    maxWidth: 220,
    justifyContent: 'center',
    paddingHorizontal: gaps.xs,
    borderRadius: corners.sm,
  },
});

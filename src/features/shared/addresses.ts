import { type Href, router } from 'expo-router';

import type { FolderRef } from '@/core/model';

export function folderAddress(inventoryId: string, folderId: FolderRef): Href {
  return folderId === null ? `/inventory/${inventoryId}` : `/folder/${folderId}`;
}

export function scanAddress(id: string, folderId: FolderRef): Href {
  return { pathname: '/inventory/[id]/scan', params: { id, ...(folderId && { folderId }) } };
}

export function newItemAddress(id: string, folderId: FolderRef, barcode?: string): Href {
  // The router decodes a parameter twice, which would alter a code that holds a percent sign.
  const code = barcode && JSON.stringify(barcode).replaceAll('%', '\\u0025');
  return {
    pathname: '/inventory/[id]/new-item',
    params: { id, ...(folderId && { folderId }), ...(code && { code }) },
  };
}

/** The barcode that `newItemAddress` packed. An address typed by hand may hold it plain. */
export function barcodeFromAddress(code: string | undefined): string {
  try {
    return code?.startsWith('"') ? String(JSON.parse(code)) : (code ?? '');
  } catch {
    return '';
  }
}

/** After a reload or a link there is no screen behind this one, so name the one above it. */
export function goBack(above: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(above);
}

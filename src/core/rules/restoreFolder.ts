import { barcodeKey } from '../barcode';
import type { Folder, Item } from '../model';
import { homeFolder, requireRestorable, requireRoom, subtree, UNDELETED } from './common';
import { levelsOf, placementProblem, placeSubtree } from './placeFolder';
import type { Draft } from './types';
import { writeItem } from './writeItem';

/** Brings back a deleted folder with whatever was deleted along with it. */
export function restoreFolder(draft: Draft, top: Folder): void {
  const { stock } = draft;
  const { name } = top;
  requireRestorable(draft, top);

  const wentAlong = (row: Folder | Item): boolean =>
    row.deletedAt !== null && row.deletedWith === top.deletedWith;
  const folders = subtree(stock, top, wentAlong);
  const items = stock.itemsInFolders(folders.map(({ id }) => id)).filter(wentAlong);
  requireRoom(draft, { folders: folders.length, items: items.length });

  let parent = homeFolder(draft, top.parentId, name);
  if (placementProblem(top.id, levelsOf(folders), parent)) {
    draft.notices.push({ code: 'landed_at_root', params: { name } });
    parent = null;
  }
  placeSubtree(
    draft,
    folders.map((folder) => ({ ...folder, ...UNDELETED })),
    parent,
  );

  const keys = items.flatMap(({ barcode }) => (barcode === null ? [] : barcodeKey(barcode)));
  const holders = stock.codeHolders(keys);
  const taken = new Set(keys.filter((_, index) => holders[index]));
  for (const item of items) {
    const barcode =
      item.barcode !== null && taken.has(barcodeKey(item.barcode)) ? null : item.barcode;
    writeItem(draft, item, { ...item, ...UNDELETED, barcode });
  }
  if (taken.size) draft.notices.push({ code: 'barcodes_dropped', params: { name } });
}

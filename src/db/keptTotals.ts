import { type Folder, type FolderRef, isLive, type Item } from '@/core/model';
import type { StockTables } from '@/core/stockTables';
import {
  addTotals,
  exchangeTotals,
  folderTotals,
  itemTotals,
  NO_TOTALS,
  type Totals,
} from '@/core/totals';

/**
 * Every folder's recursive totals. Sums of a folder's own items are kept with each write; the sums
 * above them are forgotten along the ancestor chain and added up again when next asked for.
 */
export class KeptTotals {
  private readonly own = new Map<FolderRef, Totals>();
  private readonly recursive = new Map<FolderRef, Totals>();

  constructor(private readonly tables: StockTables) {}

  /** The same object until something inside the folder changes. */
  of(folderId: FolderRef): Totals {
    let totals = this.recursive.get(folderId);
    if (totals) return totals;
    totals = this.own.get(folderId) ?? NO_TOTALS;
    for (const child of this.tables.childFolders(folderId)) {
      if (isLive(child))
        totals = addTotals(addTotals(totals, folderTotals(child)), this.of(child.id));
    }
    this.recursive.set(folderId, totals);
    return totals;
  }

  itemChanged(before: Item | undefined, after: Item | undefined): void {
    if (before) this.exchangeOwn(before.folderId, itemTotals(before), NO_TOTALS);
    if (after) this.exchangeOwn(after.folderId, NO_TOTALS, itemTotals(after));
  }

  folderChanged(before: Folder | undefined, after: Folder | undefined): void {
    if (before) this.forgetUpFrom(before.parentId);
    if (after) this.forgetUpFrom(after.parentId);
  }

  private exchangeOwn(folderId: FolderRef, before: Totals, after: Totals): void {
    this.own.set(folderId, exchangeTotals(this.own.get(folderId) ?? NO_TOTALS, before, after));
    this.forgetUpFrom(folderId);
  }

  /** A sum that is forgotten already has no remembered sum above it, so the walk can stop there. */
  private forgetUpFrom(folderId: FolderRef): void {
    let id: FolderRef | undefined = folderId;
    while (id !== undefined && this.recursive.delete(id) && id !== null) {
      id = this.tables.row('folder', id)?.parentId;
    }
  }
}

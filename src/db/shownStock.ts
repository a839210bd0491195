import { keysToTry } from '@/core/barcode';
import {
  type Entity,
  type Folder,
  type FolderRef,
  isLive,
  type Item,
  type RowOf,
} from '@/core/model';
import type { StockReader } from '@/core/rules/types';
import { StockTables } from '@/core/stockTables';
import { naturalKey } from '@/core/text';
import type { Totals } from '@/core/totals';

import { KeptOrder } from './keptOrder';
import { KeptTotals } from './keptTotals';

/** An index that follows one kind of row. Rows are never changed in place, only replaced. */
export type RowWatcher<E extends Entity> = (
  before: RowOf[E] | undefined,
  after: RowOf[E] | undefined,
) => void;

/** The stock as the screens show it, with every index kept up to date by `set`. */
export class ShownStock extends StockTables implements StockReader {
  private readonly totals = new KeptTotals(this);
  private readonly watchers: { [E in Entity]: RowWatcher<E>[] } = {
    folder: [],
    item: [],
    unit: [],
    fieldDef: [],
  };
  private readonly folderOrder = new KeptOrder<Folder>({
    rowsIn: (id) => this.childFolders(id),
    folderOf: (folder) => folder.parentId,
    keyOf: (folder) => naturalKey(folder.name),
  });
  private readonly itemOrder = new KeptOrder<Item>({
    rowsIn: (id) => this.itemsIn(id),
    folderOf: (item) => item.folderId,
    keyOf: (item) => naturalKey(item.name),
  });

  constructor() {
    super();
    this.watch('folder', (before, after) => {
      this.totals.folderChanged(before, after);
      this.folderOrder.rowChanged(before, after);
    });
    this.watch('item', (before, after) => {
      this.totals.itemChanged(before, after);
      this.itemOrder.rowChanged(before, after);
    });
  }

  watch<E extends Entity>(entity: E, watcher: RowWatcher<E>): void {
    this.watchers[entity].push(watcher);
  }

  override set<E extends Entity>(
    entity: E,
    id: string,
    row: RowOf[E] | undefined,
  ): RowOf[E] | undefined {
    const before = super.set(entity, id, row);
    for (const watcher of this.watchers[entity]) watcher(before, row);
    return before;
  }

  /** The row, unless it is deleted or `id` is null. */
  live<E extends Entity>(entity: E, id: string | null): RowOf[E] | undefined {
    const row = id === null ? undefined : this.row(entity, id);
    return isLive(row) ? row : undefined;
  }

  totalsOf(folderId: FolderRef): Totals {
    return this.totals.of(folderId);
  }

  folderIdsIn(folderId: FolderRef): readonly string[] {
    return this.folderOrder.idsIn(folderId);
  }

  itemIdsIn(folderId: FolderRef): readonly string[] {
    return this.itemOrder.idsIn(folderId);
  }

  /** The folders from the top level down to this one. */
  trailTo(folderId: FolderRef): Folder[] {
    const folder = this.live('folder', folderId);
    return folder ? [...folder.path.flatMap((id) => this.row('folder', id) ?? []), folder] : [];
  }

  /** The item that a scanned or typed code stands for. */
  findByCode(code: string): Item | undefined {
    return this.codeHolders(keysToTry(code)).find(Boolean);
  }

  /** A device holds one inventory's ids only; the server checks the rest. */
  isForeign(): boolean {
    return false;
  }

  itemsInFolders(folderIds: readonly string[]): Item[] {
    return folderIds.flatMap((id) => [...this.itemsIn(id)]);
  }

  codeHolders(keys: readonly string[]): (Item | undefined)[] {
    return keys.map((key) => this.codeHolder(key));
  }

  definitions<E extends 'unit' | 'fieldDef'>(entity: E): Iterable<RowOf[E]> {
    return this.all(entity);
  }

  inventoryTotals(): Totals {
    return this.totalsOf(null);
  }
}

import { barcodeKey } from './barcode';
import { type Entity, type Folder, type FolderRef, isLive, type Item, type RowOf } from './model';

/** An inventory's rows in memory, deleted ones included, with the look-ups that the rules need. */
export class StockTables {
  private readonly rows: { [E in Entity]: Map<string, RowOf[E]> } = {
    folder: new Map(),
    item: new Map(),
    unit: new Map(),
    fieldDef: new Map(),
  };
  private readonly foldersByParent = new Map<FolderRef, Set<Folder>>();
  private readonly itemsByFolder = new Map<FolderRef, Set<Item>>();
  // A code can have two holders for a moment, while a download has only one of them up to date.
  private readonly itemsByCode = new Map<string, Item[]>();

  row<E extends Entity>(entity: E, id: string): RowOf[E] | undefined {
    return this.rows[entity].get(id);
  }

  all<E extends Entity>(entity: E): Iterable<RowOf[E]> {
    return this.rows[entity].values();
  }

  childFolders(parentId: FolderRef): Iterable<Folder> {
    return this.foldersByParent.get(parentId) ?? [];
  }

  itemsIn(folderId: FolderRef): Iterable<Item> {
    return this.itemsByFolder.get(folderId) ?? [];
  }

  /** The live item whose barcode has this key. */
  codeHolder(key: string): Item | undefined {
    return this.itemsByCode.get(key)?.at(-1);
  }

  /** Writes a row, or takes it out when given none. Returns the row that was there. */
  set<E extends Entity>(entity: E, id: string, row: RowOf[E] | undefined): RowOf[E] | undefined {
    const before = this.rows[entity].get(id);
    if (row) this.rows[entity].set(id, row);
    else this.rows[entity].delete(id);

    if (entity === 'folder') this.indexFolder(before as Folder | undefined, this.row('folder', id));
    if (entity === 'item') this.indexItem(before as Item | undefined, this.row('item', id));
    return before;
  }

  private indexFolder(before: Folder | undefined, after: Folder | undefined): void {
    if (before) this.foldersByParent.get(before.parentId)?.delete(before);
    if (after) groupOf(this.foldersByParent, after.parentId).add(after);
  }

  private indexItem(before: Item | undefined, after: Item | undefined): void {
    if (before) this.itemsByFolder.get(before.folderId)?.delete(before);
    if (after) groupOf(this.itemsByFolder, after.folderId).add(after);

    const oldKey = heldCodeKey(before);
    if (oldKey !== null) {
      const others = this.itemsByCode.get(oldKey)?.filter((item) => item !== before) ?? [];
      if (others.length) this.itemsByCode.set(oldKey, others);
      else this.itemsByCode.delete(oldKey);
    }
    const newKey = heldCodeKey(after);
    if (after && newKey !== null) {
      this.itemsByCode.set(newKey, this.itemsByCode.get(newKey)?.concat(after) ?? [after]);
    }
  }
}

/** Deleted items do not hold their code. */
export function heldCodeKey(item: Item | undefined): string | null {
  return isLive(item) && item.barcode !== null ? barcodeKey(item.barcode) : null;
}

function groupOf<Key, Row>(groups: Map<Key, Set<Row>>, key: Key): Set<Row> {
  let group = groups.get(key);
  if (!group) groups.set(key, (group = new Set()));
  return group;
}

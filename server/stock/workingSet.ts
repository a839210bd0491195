import type { Entity, Folder, FolderRef, Item, RowOf, RowWrite } from '@/core/model';
import type { StockReader } from '@/core/rules/types';
import { StockTables } from '@/core/stockTables';
import { exchangeTotals, folderTotals, itemTotals, type Totals } from '@/core/totals';

import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import { parseRow, TABLE_OF } from './rows';

/** Thrown through a rule that asks for rows not yet read. Rules are pure, so it can run again. */
class NotLoaded {
  constructor(readonly load: () => Promise<void>) {}
}

/**
 * The part of an inventory that one transaction has looked at, with its writes on top. It lets the
 * synchronous rules run on a database without loading the whole inventory.
 */
export class WorkingSet implements StockReader {
  private readonly tables = new StockTables();
  /** `entity/id` for each id looked up, and whether another inventory has it. */
  private readonly askedIds = new Map<string, boolean>();
  private readonly loadedWhole = new Set<Entity>();
  private readonly loadedItems = { folder_id: new Set<string>(), barcode_key: new Set<string>() };

  constructor(
    private readonly db: Db,
    private readonly inventoryId: string,
    private totals: Totals,
  ) {}

  /** Runs `read` until it has everything that it asks for. */
  async resolve<T>(read: () => T): Promise<T> {
    for (;;) {
      try {
        return read();
      } catch (thrown) {
        if (!(thrown instanceof NotLoaded)) throw thrown;
        await thrown.load();
      }
    }
  }

  write({ entity, row }: RowWrite): void {
    const [before, after] =
      entity === 'item'
        ? [itemTotals(this.tables.row(entity, row.id)), itemTotals(row)]
        : entity === 'folder'
          ? [folderTotals(this.tables.row(entity, row.id)), folderTotals(row)]
          : [];
    if (before && after) this.totals = exchangeTotals(this.totals, before, after);
    this.tables.set(entity, row.id, row);
  }

  row<E extends Entity>(entity: E, id: string): RowOf[E] | undefined {
    const row = this.tables.row(entity, id);
    if (row || this.askedIds.has(`${entity}/${id}`)) return row;
    throw new NotLoaded(() => this.loadIds(entity, [id]));
  }

  isForeign(entity: Entity, id: string): boolean {
    return !this.row(entity, id) && this.askedIds.get(`${entity}/${id}`) === true;
  }

  childFolders(parentId: FolderRef): Iterable<Folder> {
    this.needWhole('folder');
    return this.tables.childFolders(parentId);
  }

  itemsInFolders(folderIds: readonly string[]): Item[] {
    this.needItems('folder_id', folderIds);
    return folderIds.flatMap((id) => [...this.tables.itemsIn(id)]);
  }

  codeHolders(keys: readonly string[]): (Item | undefined)[] {
    this.needItems('barcode_key', keys);
    return keys.map((key) => this.tables.codeHolder(key));
  }

  definitions<E extends 'unit' | 'fieldDef'>(entity: E): Iterable<RowOf[E]> {
    this.needWhole(entity);
    return this.tables.all(entity);
  }

  inventoryTotals(): Totals {
    return this.totals;
  }

  async loadIds(entity: Entity, ids: readonly string[]): Promise<void> {
    const unasked = [...new Set(ids)].filter((id) => !this.askedIds.has(`${entity}/${id}`));
    const found = await inBatches(unasked, (batch) =>
      this.db
        .selectFrom(TABLE_OF[entity])
        .select(['id', 'inventory_id', 'body'])
        .where('id', 'in', batch)
        .execute(),
    );
    for (const id of unasked) this.askedIds.set(`${entity}/${id}`, false);
    for (const stored of found) {
      if (stored.inventory_id === this.inventoryId) this.adopt(entity, [stored]);
      else this.askedIds.set(`${entity}/${stored.id}`, true);
    }
  }

  async loadItems(column: 'folder_id' | 'barcode_key', values: readonly string[]): Promise<void> {
    const unasked = values.filter((value) => !this.loadedItems[column].has(value));
    const found = await inBatches(unasked, (batch) =>
      this.db
        .selectFrom('items')
        .select(['id', 'body'])
        .where('inventory_id', '=', this.inventoryId)
        .where(column, 'in', batch)
        .execute(),
    );
    this.adopt('item', found);
    for (const value of unasked) this.loadedItems[column].add(value);
  }

  private needItems(column: 'folder_id' | 'barcode_key', values: readonly string[]): void {
    if (values.every((value) => this.loadedItems[column].has(value))) return;
    throw new NotLoaded(() => this.loadItems(column, values));
  }

  private needWhole(entity: Exclude<Entity, 'item'>): void {
    if (this.loadedWhole.has(entity)) return;
    throw new NotLoaded(async () => {
      const found = await this.db
        .selectFrom(TABLE_OF[entity])
        .select(['id', 'body'])
        .where('inventory_id', '=', this.inventoryId)
        .execute();
      this.adopt(entity, found);
      this.loadedWhole.add(entity);
    });
  }

  /** A row that is here already may have been written since, and is the newer one. */
  private adopt(entity: Entity, found: readonly { id: string; body: string }[]): void {
    for (const stored of found) {
      if (!this.tables.row(entity, stored.id)) {
        this.tables.set(entity, stored.id, parseRow(entity, stored));
      }
    }
  }
}

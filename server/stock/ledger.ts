import { randomUUID } from 'node:crypto';

import { barcodeKey } from '@/core/barcode';
import type { Change } from '@/core/changes';
import { ENTITIES, type RowWrite } from '@/core/model';
import type { Permission } from '@/core/roles';
import { decide, type Rule } from '@/core/rules/decide';
import type { Author, Effect, Outcome } from '@/core/rules/types';
import { readTotals, spellTotals } from '@/core/totals';

import type { Backend } from '../backend';
import { inBatches } from '../db/batches';
import type { Db, MovementsTable } from '../db/schema';
import { refusalError } from '../http/errors';
import { type Access, requireAccess } from '../inventories/access';
import { totalsFromColumns, totalsToColumns } from '../inventories/summaries';
import { storeRows } from './rows';
import { WorkingSet } from './workingSet';

// No queue has seen a direct write, not even its author's, so it matches no device.
const NO_DEVICE = 'direct';

/** The one way that stock is written: rows, Movements, totals and version in one transaction. */
export class Ledger {
  readonly stock: WorkingSet;
  readonly at = new Date().toISOString();
  version: number;
  private readonly written = new Map<string, RowWrite>();
  private readonly movements: MovementsTable[] = [];

  constructor(
    readonly tx: Db,
    readonly access: Access,
  ) {
    const { inventory } = access;
    this.version = inventory.version;
    this.stock = new WorkingSet(tx, inventory.id, readTotals(totalsFromColumns(inventory)));
  }

  /** Reads in a few queries what the changes would otherwise ask for one row at a time. */
  async preload(changes: readonly Change[]): Promise<void> {
    for (const entity of ENTITIES) {
      const ids = changes.flatMap((change) => (change.entity === entity ? change.payload.id : []));
      await this.stock.loadIds(entity, ids);
    }
    const edits = changes.flatMap((change) =>
      change.entity === 'item' && change.op !== 'delete' ? change.payload : [],
    );
    await this.stock.loadIds(
      'folder',
      edits.flatMap(({ folderId }) => folderId ?? []),
    );
    await this.stock.loadItems(
      'barcode_key',
      edits.flatMap(({ barcode }) => (barcode ? barcodeKey(barcode) : [])),
    );
  }

  async apply(rule: Rule, origin: Pick<Author, 'deviceId' | 'queued'>): Promise<Outcome> {
    const author: Author = {
      ...origin,
      inventoryId: this.access.inventory.id,
      userId: this.access.userId,
      at: this.at,
      version: this.version + 1,
    };
    const outcome = await this.stock.resolve(() => decide(this.stock, author, rule));
    if (outcome.status === 'applied') this.enter(outcome);
    return outcome;
  }

  /** For a caller who is waiting: a refusal is thrown, and undoes the whole transaction. */
  async applyDirect(rule: Rule): Promise<Effect> {
    const outcome = await this.apply(rule, { deviceId: NO_DEVICE, queued: false });
    if (outcome.status === 'refused') throw refusalError(outcome.refusal);
    return outcome;
  }

  /** Returns whether there was anything to store. */
  async store(): Promise<boolean> {
    if (this.version === this.access.inventory.version) return false;
    await storeRows(this.tx, [...this.written.values()]);
    await inBatches(this.movements, (batch) =>
      this.tx.insertInto('movements').values(batch).execute(),
    );
    await this.tx
      .updateTable('inventories')
      .set({
        version: this.version,
        updated_at: this.at,
        ...totalsToColumns(spellTotals(this.stock.inventoryTotals())),
      })
      .where('id', '=', this.access.inventory.id)
      .execute();
    return true;
  }

  private enter({ writes, movements }: Effect): void {
    for (const write of writes) {
      // A version of its own for each row lets a page end anywhere.
      write.row.version = ++this.version;
      this.stock.write(write);
      this.written.set(`${write.entity}/${write.row.id}`, write);
    }
    for (const movement of movements) {
      this.movements.push({
        inventory_id: this.access.inventory.id,
        version: ++this.version,
        id: randomUUID(),
        item_id: movement.itemId,
        type: movement.type,
        cause: movement.cause,
        qty_delta: movement.qtyDelta,
        quantity_after: movement.quantityAfter,
        from_folder_id: movement.fromFolderId,
        to_folder_id: movement.toFolderId,
        note: movement.note,
        by_user_id: this.access.userId,
        at: this.at,
      });
    }
  }
}

export async function withLedger<T>(
  { db, announcer }: Backend,
  {
    userId,
    inventoryId,
    permission,
  }: { userId: string; inventoryId: string; permission: Permission },
  work: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  const [result, changed] = await db.transaction().execute(async (tx) => {
    const ledger = new Ledger(tx, await requireAccess(tx, userId, inventoryId, permission));
    return [await work(ledger), await ledger.store()] as const;
  });
  if (changed) announcer.announce(inventoryId);
  return result;
}

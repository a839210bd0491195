import type { Change } from '@/core/changes';
import { parseCursor } from '@/core/cursor';
import { addQuantities, type Decimal, isNegative, negate } from '@/core/decimal';
import type { Remark } from '@/core/messages';
import { parseChange } from '@/core/parseChange';
import { can } from '@/core/roles';
import type { InventoryCopy } from '@/db/inventoryCopy';
import { nextOrder } from '@/store/entryStorage';
import { changeAmended, changesQueued, changesRetired, type QueuedChange } from '@/store/queue';
import { selectInventory } from '@/store/selectors';
import type { AppStore } from '@/store/store';

export const STEP_BATCH_MS = 1_500;

/** Turns what a user does into queued changes. Each call returns why it was refused, or null. */
export interface Editor {
  /** Queues all of the changes or none. They show at once. */
  submit(copy: InventoryCopy, ...changes: Change[]): Remark | null;
  /** The same, for a list too long to pass as arguments. */
  submitAll(copy: InventoryCopy, changes: readonly Change[]): Remark | null;
  /** A stepper tap: stored at once, and merged with the taps that follow closely. */
  step(copy: InventoryCopy, itemId: string, delta: Decimal): Remark | null;
  isHeld(changeId: string): boolean;
  /** Lets the stepper's open batch go now. */
  release(): void;
}

interface Parts {
  store: AppStore;
  newId(): string;
  onSendable(inventoryId: string): void;
}

interface OpenBatch {
  entry: QueuedChange;
  delta: Decimal;
  timer: ReturnType<typeof setTimeout>;
}

export function createEditor({ store, newId, onSendable }: Parts): Editor {
  let batch: OpenBatch | null = null;

  function release(): void {
    if (!batch) return;
    const { entry, timer } = batch;
    batch = null;
    clearTimeout(timer);
    onSendable(entry.inventoryId);
  }

  function prepare(copy: InventoryCopy, changes: readonly Change[]): QueuedChange[] | Remark {
    const { inventoryId } = copy.owner;
    const state = store.getState();
    const role = selectInventory(state, inventoryId)?.role;
    if (!role || !can(role, 'edit')) return { code: 'forbidden' };

    const queuedAt = new Date().toISOString();
    let order = nextOrder(state.queue.entries);
    const entries: QueuedChange[] = [];
    for (const change of changes) {
      const parsed = parseChange(change);
      if (!parsed.ok) return parsed.refusal;
      if (parsed.change.entity === 'folder' && parsed.change.op === 'delete') {
        // Until the download ends, nobody can know what is inside.
        if (!copy.complete) return { code: 'still_downloading' };
        parsed.change.payload.seenVersion = parseCursor(copy.cursor)?.itemsUpTo;
      }
      entries.push({ ...parsed.change, id: newId(), queuedAt, inventoryId, order: order++ });
    }
    return copy.refusalOf(entries) ?? entries;
  }

  function submitAll(copy: InventoryCopy, changes: readonly Change[]): Remark | null {
    const entries = prepare(copy, changes);
    if (!Array.isArray(entries)) return entries;
    store.dispatch(changesQueued(entries));
    void store.flush();
    release();
    onSendable(copy.owner.inventoryId);
    return null;
  }

  function step(copy: InventoryCopy, itemId: string, wanted: Decimal): Remark | null {
    const quantity = copy.stock.live('item', itemId)?.quantity;
    if (quantity === undefined) return { code: 'not_found' };
    const tap = isNegative(addQuantities(quantity, wanted)) ? negate(quantity) : wanted;
    if (tap === '0') return null;

    const adjustment = (quantityDelta: Decimal): Change => ({
      entity: 'item',
      op: 'update',
      payload: { id: itemId, quantityDelta },
    });
    const entries = prepare(copy, [adjustment(tap)]);
    if (!Array.isArray(entries)) return entries;

    if (batch?.entry.payload.id !== itemId) release();
    const open = batch;
    const delta = addQuantities(open?.delta ?? '0', tap);
    const [first] = entries as [QueuedChange];
    const entry: QueuedChange = open
      ? { ...open.entry, ...adjustment(delta), queuedAt: first.queuedAt }
      : { ...first, stepped: true };
    if (open) clearTimeout(open.timer);
    if (delta === '0') {
      // Taps that cancel out are no edit, and must not revive or touch the item on the server.
      batch = null;
      store.dispatch(changesRetired([entry.id]));
    } else {
      batch = { entry, delta, timer: setTimeout(release, STEP_BATCH_MS) };
      store.dispatch(open ? changeAmended(entry) : changesQueued([entry]));
    }
    void store.flush();
    return null;
  }

  return {
    submit: (copy, ...changes) => submitAll(copy, changes),
    submitAll,
    step,
    isHeld: (changeId) => batch?.entry.id === changeId,
    release,
  };
}

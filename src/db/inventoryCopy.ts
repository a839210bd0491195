import type { PendingChange } from '@/core/changes';
import type { Remark } from '@/core/messages';
import type { Entity, RowOf } from '@/core/model';
import { type ChangesPage, rowsOf } from '@/core/protocol';
import { decide, ruleFor } from '@/core/rules/decide';
import type { Author } from '@/core/rules/types';

import { ShownStock } from './shownStock';

export type CopyOwner = Pick<Author, 'inventoryId' | 'userId' | 'deviceId'>;

interface Replayed {
  change: PendingChange;
  refusal: Remark | null;
  /** The rows that the change replaced, to put back before new confirmed rows go in. */
  replaced: { entity: Entity; id: string; row: RowOf[Entity] | undefined }[];
}

/**
 * One inventory on this device: the rows that the server confirmed, with the queue replayed on
 * top. A change stops being replayed in the same step that brings the rows which include it.
 */
export class InventoryCopy {
  stock = new ShownStock();
  /** Null until the first page arrives. */
  cursor: string | null = null;
  /** False while the first download is under way. */
  complete = false;
  /** Rises whenever anything shown may have changed. */
  revision = 0;

  private queue: readonly PendingChange[] = [];
  private settled = new Set<string>();
  private readonly replayed: Replayed[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(readonly owner: CopyOwner) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Only the entries after the first one that differs are worked out again. */
  showQueue(queue: readonly PendingChange[]): void {
    this.queue = queue;
    if (this.replayQueue()) this.announce();
  }

  acceptPages(pages: readonly ChangesPage[]): void {
    this.rollBackTo(0);
    this.settled = new Set(this.queue.flatMap(({ id }) => (this.settled.has(id) ? id : [])));
    for (const page of pages) {
      if (page.reset) this.clear();
      for (const { entity, row } of rowsOf(page)) {
        const held = this.stock.row(entity, row.id);
        if (!held || held.version < row.version) this.stock.set(entity, row.id, row);
      }
      for (const id of page.settled) this.settled.add(id);
      this.cursor = page.cursor;
      this.complete ||= !page.more;
    }
    this.replayQueue();
    this.announce();
  }

  /** The first reason why these changes cannot be made now, or null. Nothing is kept. */
  refusalOf(changes: readonly PendingChange[]): Remark | null {
    const depth = this.replayed.length;
    let refusal = null;
    for (const [index, change] of changes.entries()) {
      // The last change has none after it that could depend on its rows.
      refusal = this.run(change, { queued: false, write: index < changes.length - 1 }).refusal;
      if (refusal) break;
    }
    this.rollBackTo(depth);
    return refusal;
  }

  private clear(): void {
    this.stock = new ShownStock();
    this.settled.clear();
    this.complete = false;
  }

  /** Returns whether anything was done. */
  private replayQueue(): boolean {
    const { queue, settled, replayed } = this;
    const open = settled.size ? queue.filter(({ id }) => !settled.has(id)) : queue;
    let same = 0;
    while (same < open.length && replayed[same]?.change === open[same]) same++;
    if (same === open.length && same === replayed.length) return false;
    this.rollBackTo(same);
    for (const change of open.slice(same)) this.run(change, { queued: true, write: true });
    return true;
  }

  private run(
    change: PendingChange,
    { queued, write }: { queued: boolean; write: boolean },
  ): Replayed {
    const author = { ...this.owner, at: change.queuedAt, version: 0, queued };
    const outcome = decide(this.stock, author, ruleFor(change));
    const writes = outcome.status === 'applied' && write ? outcome.writes : [];
    const step: Replayed = {
      change,
      refusal: outcome.status === 'refused' ? outcome.refusal : null,
      replaced: writes.map(({ entity, row }) => ({
        entity,
        id: row.id,
        row: this.stock.set(entity, row.id, row),
      })),
    };
    this.replayed.push(step);
    return step;
  }

  private rollBackTo(depth: number): void {
    for (const { replaced } of this.replayed.splice(depth).reverse()) {
      for (const { entity, id, row } of replaced.reverse()) this.stock.set(entity, id, row);
    }
  }

  private announce(): void {
    this.revision++;
    for (const listener of [...this.listeners]) listener();
  }
}

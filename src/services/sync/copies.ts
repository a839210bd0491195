import type { ChangesPage } from '@/core/protocol';
import { type CopyOwner, InventoryCopy } from '@/db/inventoryCopy';
import { appendPages, compactPages, readPages } from '@/db/pageLog';
import type { PageStore } from '@/db/pageStoreContract';
import { writeFailed } from '@/store/connection';
import { queueOf } from '@/store/selectors';
import type { AppStore } from '@/store/store';

/** The inventories that are in memory. Each is read from storage when first asked for. */
export interface Copies {
  open(inventoryId: string): Promise<InventoryCopy>;
  /** The copy, if it is in memory already. */
  peek(inventoryId: string): InventoryCopy | undefined;
  opened(): InventoryCopy[];
  storedIds(): Promise<string[]>;
  /** Stores the pages and only then shows them, so that the screen is never ahead of a restart. */
  accept(copy: InventoryCopy, pages: readonly ChangesPage[]): Promise<void>;
  forget(inventoryId: string): Promise<void>;
  /** Called when a copy is opened, changed or forgotten. */
  subscribe(listener: () => void): () => void;
}

export function createCopies(
  pageStore: PageStore,
  store: AppStore,
  owner: Omit<CopyOwner, 'inventoryId'>,
): Copies {
  const opening = new Map<string, Promise<InventoryCopy>>();
  const inMemory = new Map<string, InventoryCopy>();
  const listeners = new Set<() => void>();
  const announce = (): void => [...listeners].forEach((listener) => listener());

  let shownQueue = store.getState().queue.entries;
  store.subscribe(() => {
    const state = store.getState();
    if (state.queue.entries === shownQueue) return;
    shownQueue = state.queue.entries;
    for (const [id, copy] of inMemory) copy.showQueue(queueOf(state, id));
  });

  async function load(inventoryId: string): Promise<InventoryCopy> {
    const pages = await readPages(pageStore, inventoryId);
    const queue = queueOf(store.getState(), inventoryId);
    const copy = new InventoryCopy({ ...owner, inventoryId });
    // Pages first, so that the queue is replayed once, and without what they have settled.
    copy.acceptPages(pages);
    copy.showQueue(queue);
    copy.subscribe(announce);
    inMemory.set(inventoryId, copy);
    announce();

    const queued = new Set(queue.map(({ id }) => id));
    compactPages(pageStore, inventoryId, pages, (id) => queued.has(id)).catch(() =>
      store.dispatch(writeFailed()),
    );
    return copy;
  }

  return {
    open(inventoryId) {
      let copy = opening.get(inventoryId);
      if (!copy) {
        opening.set(inventoryId, (copy = load(inventoryId)));
        copy.catch(() => opening.delete(inventoryId));
      }
      return copy;
    },
    peek: (inventoryId) => inMemory.get(inventoryId),
    opened: () => [...inMemory.values()],
    storedIds: () => pageStore.inventoryIds(),
    async accept(copy, pages) {
      await appendPages(pageStore, copy.owner.inventoryId, copy.cursor, pages);
      copy.acceptPages(pages);
    },
    async forget(inventoryId) {
      opening.delete(inventoryId);
      inMemory.delete(inventoryId);
      announce();
      await pageStore.write(inventoryId, 'all', []);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

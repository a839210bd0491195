import { parseCursor } from '@/core/cursor';
import type { ChangesPage, PageRows } from '@/core/protocol';

import type { PageStore } from './pageStoreContract';

/** Raise it with a migration in `readPages` whenever a stored page changes its shape. */
const FORMAT = 1;
const ITEMS_PER_MERGED_PAGE = 2_000;
const MOST_SMALL_PAGES = 200;

type LoggedPage = ChangesPage & { format: number; key: number };

export async function appendPages(
  store: PageStore,
  inventoryId: string,
  pages: readonly ChangesPage[],
): Promise<void> {
  const start = pages.findLastIndex(({ reset }) => reset);
  await store.write(
    inventoryId,
    start < 0 ? [] : 'all',
    pages.slice(Math.max(start, 0)).map(encode),
  );
}

/**
 * The stored pages, ready for `InventoryCopy.acceptPages`. Tabs append side by side, so a row may
 * appear many times and in any order; the highest version counts.
 */
export async function readPages(store: PageStore, inventoryId: string): Promise<LoggedPage[]> {
  const pages = (await store.read(inventoryId)).map(({ key, json }): LoggedPage => ({
    ...(JSON.parse(json) as LoggedPage),
    key,
  }));
  const epochOf = (page: ChangesPage | undefined): unknown => parseCursor(page?.cursor)?.epoch;
  const first = pages.find(({ reset }) => reset);
  // Pages that continue no download are leftovers of a copy that another tab cleared.
  if (!first || pages.some(({ format }) => format !== FORMAT)) return [];
  return pages
    .filter((page) => epochOf(page) === epochOf(first))
    .map((page, index) => ({ ...page, reset: index === 0 }));
}

/** Folds the log into few pages once it is mostly small or outdated ones. */
export async function compactPages(
  store: PageStore,
  inventoryId: string,
  pages: readonly LoggedPage[],
  isQueued: (changeId: string) => boolean,
): Promise<void> {
  const last = pages.at(-1);
  const itemRows = pages.reduce((sum, { items }) => sum + items.length, 0);
  const small = pages.length - itemRows / ITEMS_PER_MERGED_PAGE;
  if (!last || (small < MOST_SMALL_PAGES && itemRows < 2 * ITEMS_PER_MERGED_PAGE)) return;
  const items = newest(pages, 'items');
  if (small < MOST_SMALL_PAGES && itemRows < 2 * items.length) return;

  const blank: ChangesPage = {
    role: last.role,
    cursor: last.cursor,
    reset: false,
    more: pages.every(({ more }) => more),
    settled: [],
    folders: [],
    items: [],
    units: [],
    fieldDefs: [],
  };
  const merged = [
    encode({
      ...blank,
      reset: true,
      settled: pages.flatMap(({ settled }) => settled.filter(isQueued)),
      folders: newest(pages, 'folders'),
      units: newest(pages, 'units'),
      fieldDefs: newest(pages, 'fieldDefs'),
    }),
  ];
  for (let start = 0; start < items.length; start += ITEMS_PER_MERGED_PAGE) {
    merged.push(encode({ ...blank, items: items.slice(start, start + ITEMS_PER_MERGED_PAGE) }));
    // Lets the screen draw between pages.
    await new Promise((resume) => setTimeout(resume, 0));
  }
  await store.write(
    inventoryId,
    pages.map(({ key }) => key),
    merged,
  );
}

function encode(page: ChangesPage): string {
  return JSON.stringify({ format: FORMAT, ...page });
}

function newest<List extends keyof PageRows>(
  pages: readonly PageRows[],
  list: List,
): PageRows[List][number][] {
  const rows = new Map<string, PageRows[List][number]>();
  for (const page of pages) {
    for (const row of page[list]) {
      if ((rows.get(row.id)?.version ?? -1) < row.version) rows.set(row.id, row);
    }
  }
  return [...rows.values()];
}

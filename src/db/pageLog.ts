import { formatCursor, parseCursor } from '@/core/cursor';
import type { ChangesPage, PageRows } from '@/core/protocol';

import type { PageStore, StoredPage } from './pageStoreContract';

/** Raise it with a migration in `decode` whenever a stored page changes its shape. */
const FORMAT = 1;
const ITEMS_PER_MERGED_PAGE = 2_000;
const MOST_SMALL_PAGES = 200;

type LoggedPage = ChangesPage & {
  format: number;
  key: number;
  /** The cursor that this page continues. */
  since: string | null;
};

/** Stores pages that follow one another, the first of them after the cursor `since`. */
export async function appendPages(
  store: PageStore,
  inventoryId: string,
  since: string | null,
  pages: readonly ChangesPage[],
): Promise<void> {
  const start = pages.findLastIndex(({ reset }) => reset);
  const encoded = pages.map((page, index) => encode(page, pages[index - 1]?.cursor ?? since));
  await store.write(inventoryId, start < 0 ? [] : 'all', encoded.slice(Math.max(start, 0)));
}

/**
 * The stored pages, ready for `InventoryCopy.acceptPages`. Tabs append side by side, so a row may
 * appear many times and in any order; the highest version counts.
 */
export async function readPages(store: PageStore, inventoryId: string): Promise<LoggedPage[]> {
  const pages = decode(await store.read(inventoryId));
  const first = pages.find(({ reset }) => reset);
  const reach = parseCursor(first?.cursor);
  if (!first || !reach) return [];

  const rest = pages
    .flatMap((page) => {
      const [from, to] = [parseCursor(page.since), parseCursor(page.cursor)];
      return !page.reset && from && to?.epoch === reach.epoch ? { page, from, to } : [];
    })
    .sort((a, b) => a.from.itemsUpTo - b.from.itemsUpTo || a.from.head - b.from.head);

  const unbroken = [first];
  for (const { page, from, to } of rest) {
    // Another tab began the download again. A cursor past the gap would skip its rows for good.
    if (from.head > reach.head || from.itemsUpTo > reach.itemsUpTo) continue;
    reach.head = Math.max(reach.head, to.head);
    reach.itemsUpTo = Math.max(reach.itemsUpTo, to.itemsUpTo);
    unbroken.push({ ...page, cursor: formatCursor(reach) });
  }
  return unbroken;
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
    encode(
      {
        ...blank,
        reset: true,
        settled: pages.flatMap(({ settled }) => settled.filter(isQueued)),
        folders: newest(pages, 'folders'),
        units: newest(pages, 'units'),
        fieldDefs: newest(pages, 'fieldDefs'),
      },
      null,
    ),
  ];
  for (let start = 0; start < items.length; start += ITEMS_PER_MERGED_PAGE) {
    merged.push(
      encode({ ...blank, items: items.slice(start, start + ITEMS_PER_MERGED_PAGE) }, last.cursor),
    );
    // Lets the screen draw between pages.
    await new Promise((resume) => setTimeout(resume, 0));
  }
  await store.write(
    inventoryId,
    pages.map(({ key }) => key),
    merged,
  );
}

function encode(page: ChangesPage, since: string | null): string {
  return JSON.stringify({ format: FORMAT, since, ...page });
}

/** The server has every row, so a log that cannot be understood is downloaded again. */
function decode(stored: readonly StoredPage[]): LoggedPage[] {
  try {
    const pages = stored.map(({ key, json }) => ({ ...(JSON.parse(json) as LoggedPage), key }));
    return pages.every(({ format }) => format === FORMAT) ? pages : [];
  } catch {
    return [];
  }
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

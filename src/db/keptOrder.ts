import { type FolderRef, isLive } from '@/core/model';
import { compareText } from '@/core/text';

interface Row {
  id: string;
  deletedAt: string | null;
}

interface Listing {
  keys: string[];
  ids: string[];
  /** `ids` is in a screen's hands, and must be copied before it changes. */
  shared: boolean;
}

export interface OrderRule<R extends Row> {
  rowsIn(folderId: FolderRef): Iterable<R>;
  folderOf(row: R): FolderRef;
  /** Rows are listed in the order of these keys. */
  keyOf(row: R): string;
}

/** Each folder's live rows in one order: sorted once, then kept in order as rows change. */
export class KeptOrder<R extends Row> {
  private readonly listings = new Map<FolderRef, Listing>();

  constructor(private readonly rule: OrderRule<R>) {}

  /** The same array until a row enters, leaves or changes place. */
  idsIn(folderId: FolderRef): readonly string[] {
    let listing = this.listings.get(folderId);
    if (!listing) {
      const entries = [...this.rule.rowsIn(folderId)]
        .filter(isLive)
        .map((row) => ({ key: this.uniqueKey(row), id: row.id }))
        .sort((a, b) => compareText(a.key, b.key));
      listing = { keys: entries.map((e) => e.key), ids: entries.map((e) => e.id), shared: true };
      this.listings.set(folderId, listing);
    }
    listing.shared = true;
    return listing.ids;
  }

  rowChanged(before: R | undefined, after: R | undefined): void {
    const from = this.placeOf(before);
    const to = this.placeOf(after);
    if (from?.listing === to?.listing && from?.key === to?.key) return;
    if (from) {
      const index = indexFor(from.listing.keys, from.key);
      from.listing.keys.splice(index, 1);
      writableIds(from.listing).splice(index, 1);
    }
    if (to && after) {
      const index = indexFor(to.listing.keys, to.key);
      to.listing.keys.splice(index, 0, to.key);
      writableIds(to.listing).splice(index, 0, after.id);
    }
  }

  private placeOf(row: R | undefined): { listing: Listing; key: string } | undefined {
    if (!isLive(row)) return undefined;
    const listing = this.listings.get(this.rule.folderOf(row));
    return listing && { listing, key: this.uniqueKey(row) };
  }

  private uniqueKey(row: R): string {
    return `${this.rule.keyOf(row)}\0${row.id}`;
  }
}

function writableIds(listing: Listing): string[] {
  if (listing.shared) listing.ids = listing.ids.slice();
  listing.shared = false;
  return listing.ids;
}

function indexFor(keys: readonly string[], key: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((keys[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

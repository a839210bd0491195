export interface StoredPage {
  /** Rises with each page stored. */
  key: number;
  json: string;
}

/**
 * Where one account's confirmed rows rest: for each inventory, the pages that the server sent,
 * each with its cursor. Every call is one transaction.
 */
export interface PageStore {
  inventoryIds(): Promise<string[]>;
  /** In the order of their keys. */
  read(inventoryId: string): Promise<StoredPage[]>;
  /**
   * Takes out the pages named, or `all`, and adds new ones after whatever is left. It does nothing
   * if a named page is gone, so that a slow compaction cannot bring back a cleared copy.
   */
  write(
    inventoryId: string,
    remove: readonly number[] | 'all',
    add: readonly string[],
  ): Promise<void>;
  /** Removes every inventory. */
  erase(): Promise<void>;
}

export type OpenPageStore = (accountKey: string) => Promise<PageStore>;

import type { Storage } from 'redux-persist';

import type { KeyValues } from './keyValues';

export interface Entry {
  id: string;
  /** Entries are read back in this order. */
  order: number;
}

export interface EntryList<E extends Entry> {
  entries: readonly E[];
}

/** Follows the clock, so that entries from two tabs interleave, but never runs backwards. */
export function nextOrder(entries: readonly Entry[]): number {
  return Math.max(Date.now(), (entries.at(-1)?.order ?? 0) + 1);
}

/** An entry as it is stored now, which another tab may have changed. */
export async function readEntry<E extends Entry>(
  keyValues: KeyValues,
  prefix: string,
  id: string,
): Promise<E | null> {
  const json = await keyValues.getItem(`${prefix}/${id}`);
  return json === null ? null : (JSON.parse(json) as E);
}

/**
 * A redux-persist storage that keeps each entry of a list under a key of its own. A tap then
 * writes one small value however long the list is, no value nears Android's 2 MB limit, and two
 * tabs cannot overwrite each other's entries.
 */
export function createEntryStorage<E extends Entry>(keyValues: KeyValues): Storage {
  let stored: readonly E[] = [];
  let lastWrite: Promise<unknown> = Promise.resolve();

  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await keyValues.getAllKeys()).filter((key) => key.startsWith(`${prefix}/`));

  async function write(prefix: string, entries: readonly E[]): Promise<void> {
    let same = 0;
    while (same < entries.length && entries[same] === stored[same]) same++;
    const gone = new Map(stored.slice(same).map((entry) => [entry.id, entry]));
    const changed: [string, string][] = [];
    for (const entry of entries.slice(same)) {
      if (gone.get(entry.id) !== entry)
        changed.push([`${prefix}/${entry.id}`, JSON.stringify(entry)]);
      gone.delete(entry.id);
    }
    // Removing first makes room on a full disk.
    if (gone.size) await keyValues.multiRemove([...gone.keys()].map((id) => `${prefix}/${id}`));
    if (changed.length) await keyValues.multiSet(changed);
    // Not reached after a failure, so the next write tries the same entries again.
    stored = entries;
  }

  return {
    async getItem(prefix: string): Promise<EntryList<E>> {
      const pairs = await keyValues.multiGet(await keysUnder(prefix));
      stored = pairs
        .flatMap(([, json]) => (json === null ? [] : (JSON.parse(json) as E)))
        .sort((a, b) => a.order - b.order);
      return { entries: stored };
    },
    setItem(prefix: string, { entries }: EntryList<E>): Promise<void> {
      const turn = lastWrite.then(() => write(prefix, entries));
      lastWrite = turn.catch(() => undefined);
      return turn;
    },
    removeItem: async (prefix: string) => keyValues.multiRemove(await keysUnder(prefix)),
  };
}

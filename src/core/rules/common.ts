import { LIMITS } from '../limits';
import { type Entity, type Folder, type FolderRef, isLive, type Item, type RowOf } from '../model';
import { concede, refuse } from './refusal';
import type { Author, Draft, StockReader } from './types';

const DAY_MS = 86_400_000;

type Stamp = Pick<Folder, 'inventoryId' | 'version' | 'updatedAt'>;
type Placement = Pick<Folder, 'placedVersion' | 'placedBy'>;

export const UNDELETED = { deletedAt: null, deletedWith: null } as const;

export function stamp({ inventoryId, version, at }: Author): Stamp {
  return { inventoryId, version, updatedAt: at };
}

export function placement({ version, deviceId }: Author): Placement {
  return { placedVersion: version, placedBy: deviceId };
}

export function requireRow<E extends Entity>({ stock }: Draft, entity: E, id: string): RowOf[E] {
  return stock.row(entity, id) ?? refuse('not_found');
}

export function requireFreeId({ stock }: Draft, entity: Entity, id: string): void {
  if (stock.row(entity, id) || stock.isForeign(entity, id)) refuse('id_taken');
}

export function requireRoom({ stock }: Draft, adding: { folders?: number; items?: number }): void {
  const { folderCount, itemCount } = stock.inventoryTotals();
  if (adding.folders && folderCount + adding.folders > LIMITS.folders) {
    refuse('too_many_folders', { max: LIMITS.folders });
  }
  if (adding.items && itemCount + adding.items > LIMITS.items) {
    refuse('too_many_items', { max: LIMITS.items });
  }
}

/** Rows deleted before this time can no longer be restored. */
export function restorableSince(now: string): string {
  return new Date(Date.parse(now) - LIMITS.restoreDays * DAY_MS).toISOString();
}

export function requireRestorable({ author }: Draft, { name, deletedAt }: Folder | Item): void {
  if (deletedAt !== null && deletedAt < restorableSince(author.at)) {
    refuse('restore_expired', { name, days: LIMITS.restoreDays });
  }
}

/** The folder that something is being put into, or null for the top level. */
export function destination(draft: Draft, folderId: FolderRef, name: string): Folder | null {
  if (folderId === null) return null;
  if (draft.stock.isForeign('folder', folderId)) refuse('not_found');
  const folder = draft.stock.row('folder', folderId);
  if (isLive(folder)) return folder;
  concede(draft, { code: 'landed_at_root', params: { name } }, { code: 'not_found' });
  return null;
}

/** The folder that a restored row returns to: its old one, or else the top level. */
export function homeFolder(draft: Draft, folderId: FolderRef, name: string): Folder | null {
  if (folderId === null) return null;
  const folder = draft.stock.row('folder', folderId);
  if (isLive(folder)) return folder;
  draft.notices.push({ code: 'landed_at_root', params: { name } });
  return null;
}

/** A folder and what lies below it, parents first. A folder that fails `enter` hides its own. */
export function subtree(
  stock: Pick<StockReader, 'childFolders'>,
  top: Folder,
  enter: (folder: Folder) => boolean = isLive,
): Folder[] {
  const found = [top];
  for (const folder of found) {
    for (const child of stock.childFolders(folder.id)) if (enter(child)) found.push(child);
  }
  return found;
}

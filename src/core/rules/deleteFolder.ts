import type { Payload } from '../changes';
import { type Folder, isLive, type Item } from '../model';
import { requireRow, stamp, subtree } from './common';
import { discardItem } from './items';
import { placeSubtree } from './placeFolder';
import { refuse } from './refusal';
import type { Draft } from './types';
import { writeItem } from './writeItem';

/** Deletes what the author saw in a folder. What others put there since goes to the top level. */
export function deleteFolder(draft: Draft, { id, seenVersion }: Payload<'folder', 'delete'>): void {
  const { stock, author } = draft;
  const top = requireRow(draft, 'folder', id);
  if (top.deletedAt !== null) {
    if (!author.queued) refuse('not_found');
    return;
  }

  const unseen = (row: Folder | Item): boolean =>
    seenVersion !== undefined &&
    row.placedVersion > seenVersion &&
    row.placedBy !== author.deviceId;
  const doomed = subtree(stock, top, (folder) => isLive(folder) && !unseen(folder));
  const items = stock.itemsInFolders(doomed.map((folder) => folder.id)).filter(isLive);
  const sparedFolders = doomed
    .flatMap((folder) => [...stock.childFolders(folder.id)])
    .filter((folder) => isLive(folder) && unseen(folder));

  for (const item of items) {
    if (unseen(item)) writeItem(draft, item, { ...item, folderId: null });
    else discardItem(draft, item, id);
  }
  for (const folder of sparedFolders) placeSubtree(draft, subtree(stock, folder), null);
  for (const folder of doomed) {
    const row = { ...folder, ...stamp(author), deletedAt: author.at, deletedWith: id };
    draft.writes.push({ entity: 'folder', row });
  }
  if (sparedFolders.length || items.some(unseen)) {
    draft.notices.push({ code: 'kept_unseen', params: { name: top.name } });
  }
}

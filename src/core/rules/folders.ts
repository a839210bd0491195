import type { Payload } from '../changes';
import type { Folder } from '../model';
import {
  destination,
  placement,
  requireFreeId,
  requireRoom,
  requireRow,
  stamp,
  subtree,
  UNDELETED,
} from './common';
import { levelsOf, placementProblem, placeSubtree } from './placeFolder';
import { refuse } from './refusal';
import { restoreFolder } from './restoreFolder';
import type { Draft } from './types';

export function createFolder(draft: Draft, payload: Payload<'folder', 'create'>): void {
  const { id, name, parentId = null, sortIndex = 0 } = payload;
  requireFreeId(draft, 'folder', id);
  requireRoom(draft, { folders: 1 });
  const folder: Folder = {
    id,
    ...stamp(draft.author),
    ...UNDELETED,
    ...placement(draft.author),
    parentId,
    name,
    path: [],
    sortIndex,
  };
  place(draft, [folder], destination(draft, parentId, name));
}

export function updateFolder(draft: Draft, payload: Payload<'folder', 'update'>): void {
  const before = requireRow(draft, 'folder', payload.id);
  const folder: Folder = {
    ...before,
    ...stamp(draft.author),
    name: payload.name ?? before.name,
    sortIndex: payload.sortIndex ?? before.sortIndex,
  };

  if (before.deletedAt !== null) {
    if (!payload.restore) refuse('folder_deleted', { name: before.name, folderId: before.id });
    const parentId =
      payload.parentId === undefined
        ? before.parentId
        : (destination(draft, payload.parentId, folder.name)?.id ?? null);
    restoreFolder(draft, { ...folder, parentId });
  } else if (payload.parentId === undefined || payload.parentId === before.parentId) {
    draft.writes.push({ entity: 'folder', row: folder });
  } else {
    place(draft, subtree(draft.stock, folder), destination(draft, payload.parentId, folder.name));
  }
}

function place(draft: Draft, folders: Folder[], parent: Folder | null): void {
  const problem = folders[0] && placementProblem(folders[0].id, levelsOf(folders), parent);
  if (problem) refuse(problem.code, problem.params);
  placeSubtree(draft, folders, parent);
}

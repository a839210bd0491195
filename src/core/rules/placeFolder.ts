import { LIMITS } from '../limits';
import type { Remark } from '../messages';
import type { Folder } from '../model';
import { placement, stamp } from './common';
import type { Draft } from './types';

/** The `path` of whatever lies directly in this folder. */
export function pathInside(parent: Folder | null): string[] {
  return parent ? [...parent.path, parent.id] : [];
}

/** How many levels a subtree, given parents first, takes up. */
export function levelsOf(folders: readonly Folder[]): number {
  const levels = new Map<string | null, number>();
  for (const { id, parentId } of folders) levels.set(id, (levels.get(parentId) ?? 0) + 1);
  return levels.get(folders.at(-1)?.id ?? null) ?? 0;
}

/** Why a folder of so many levels cannot go into `parent`, or null if it can. */
export function placementProblem(id: string, levels: number, parent: Folder | null): Remark | null {
  const path = pathInside(parent);
  if (path.includes(id)) return { code: 'folder_cycle' };
  return path.length + levels > LIMITS.folderDepth
    ? { code: 'folder_too_deep', params: { max: LIMITS.folderDepth } }
    : null;
}

/** Writes a subtree, given parents first, into `parent`, with every path made anew. */
export function placeSubtree(
  draft: Draft,
  folders: readonly Folder[],
  parent: Folder | null,
): void {
  const placed = new Map<string | null, Folder>();
  for (const folder of folders) {
    const above = placed.get(folder.parentId);
    const row: Folder = {
      ...folder,
      ...stamp(draft.author),
      ...(above ? {} : { ...placement(draft.author), parentId: parent?.id ?? null }),
      path: pathInside(above ?? parent),
    };
    placed.set(row.id, row);
    draft.writes.push({ entity: 'folder', row });
  }
}

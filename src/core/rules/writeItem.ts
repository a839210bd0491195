import { compareDecimals, subtractQuantities } from '../decimal';
import { isLive, type Item } from '../model';
import { placement, stamp } from './common';
import type { Draft, MovementDraft } from './types';

export type MovementDetail = Partial<Pick<MovementDraft, 'cause' | 'note'>>;

/**
 * The one way an item is written. It works out the derived fields and the Movements from the
 * difference alone, so an item's Movements always sum to its stock. A deleted item's stock is 0.
 */
export function writeItem(
  draft: Draft,
  before: Item | undefined,
  after: Item,
  detail: MovementDetail = {},
): void {
  const arrives = isLive(after) && !(isLive(before) && before.folderId === after.folderId);
  const row: Item = {
    ...after,
    ...stamp(draft.author),
    ...(arrives ? placement(draft.author) : {}),
    updatedBy: draft.author.userId,
    nameLower: after.name.toLowerCase(),
    lowStock: after.minLevel !== null && compareDecimals(after.quantity, after.minLevel) <= 0,
  };
  draft.writes.push({ entity: 'item', row });

  const record = (
    type: MovementDraft['type'],
    from: string,
    to: string,
    more: Partial<MovementDraft>,
  ): void => {
    draft.movements.push({
      itemId: row.id,
      type,
      cause: null,
      qtyDelta: subtractQuantities(to, from),
      quantityAfter: to,
      fromFolderId: null,
      toFolderId: null,
      note: detail.note || null,
      ...more,
    });
  };

  if (before && row.deletedAt !== null) {
    record('delete', before.quantity, '0', { fromFolderId: before.folderId });
    return;
  }
  const { quantity } = before ?? row;
  if (!isLive(before)) {
    record('create', '0', quantity, { toFolderId: row.folderId, cause: before ? 'restore' : null });
  } else if (before.folderId !== row.folderId) {
    record('move', quantity, quantity, { fromFolderId: before.folderId, toFolderId: row.folderId });
  }
  if (quantity !== row.quantity) {
    record('adjust', quantity, row.quantity, { cause: detail.cause ?? null });
  }
}

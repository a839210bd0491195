import type { Remark } from '../messages';
import type { Entity, Folder, FolderRef, Item, Movement, RowOf, RowWrite } from '../model';
import type { Totals } from '../totals';

/** What the rules may ask about an inventory. Deleted rows are included unless said otherwise. */
export interface StockReader {
  row<E extends Entity>(entity: E, id: string): RowOf[E] | undefined;
  /** Whether the id is in use in another inventory. */
  isForeign(entity: Entity, id: string): boolean;
  childFolders(parentId: FolderRef): Iterable<Folder>;
  itemsInFolders(folderIds: readonly string[]): Item[];
  /** The live holder of each barcode key, in the order asked. */
  codeHolders(keys: readonly string[]): (Item | undefined)[];
  definitions<E extends 'unit' | 'fieldDef'>(entity: E): Iterable<RowOf[E]>;
  inventoryTotals(): Totals;
}

/** Who makes a change, and when. */
export interface Author {
  inventoryId: string;
  userId: string;
  deviceId: string;
  at: string;
  /** The first version that the change will take. A device cannot know it, and passes 0. */
  version: number;
  /**
   * A queued change was made against an older state and its author has moved on, so the rules
   * rescue what they can and add a notice. A direct one is refused, as its author can correct it.
   */
  queued: boolean;
}

export type MovementDraft = Omit<Movement, 'id' | 'byUserId' | 'byName' | 'at'>;

export interface Effect {
  writes: RowWrite[];
  movements: MovementDraft[];
  notices: Remark[];
}

export type Outcome = ({ status: 'applied' } & Effect) | { status: 'refused'; refusal: Remark };

/** A change being worked out. Nothing in it counts unless the rule returns without refusing. */
export interface Draft extends Effect {
  stock: StockReader;
  author: Author;
}

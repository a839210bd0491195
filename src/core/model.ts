import * as z from 'zod';

import { PLANS } from './plans';
import { ROLES } from './roles';

export const FIELD_TYPES = ['text', 'number', 'date', 'checkbox'] as const;
export const MOVEMENT_TYPES = [
  'adjust',
  'move',
  'checkout',
  'checkin',
  'create',
  'delete',
] as const;

const id = z.string();
const timestamp = z.string();
const decimal = z.string();

const stockRow = {
  id,
  inventoryId: id,
  /** The inventory's counter when this row was last written. */
  version: z.number(),
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
};

const placedRow = {
  ...stockRow,
  /** The folder whose deletion took this row along. */
  deletedWith: id.nullable(),
  /** When, and from which device, the row came into its folder; see `rules/deleteFolder.ts`. */
  placedVersion: z.number(),
  placedBy: id,
};

export const folderSchema = z.object({
  ...placedRow,
  parentId: id.nullable(),
  name: z.string(),
  /** Ancestor ids, outermost first. */
  path: z.array(id),
  sortIndex: z.number(),
});

export const fieldValueSchema = z.union([z.string(), z.number(), z.boolean()]);

export const itemSchema = z.object({
  ...placedRow,
  folderId: id.nullable(),
  name: z.string(),
  nameLower: z.string(),
  quantity: decimal,
  unitId: id.nullable(),
  unitPrice: decimal,
  minLevel: decimal.nullable(),
  barcode: z.string().nullable(),
  tags: z.array(z.string()),
  fields: z.record(id, fieldValueSchema),
  photoIds: z.array(id),
  checkedOutQty: decimal,
  lowStock: z.boolean(),
  notes: z.string(),
  updatedBy: id,
});

export const unitSchema = z.object({ ...stockRow, name: z.string(), decimals: z.number() });

export const fieldDefSchema = z.object({
  ...stockRow,
  label: z.string(),
  type: z.enum(FIELD_TYPES),
});

export const movementSchema = z.object({
  id,
  itemId: id,
  type: z.enum(MOVEMENT_TYPES),
  /** Tells a restore from a first creation, and a count from a plain adjustment. */
  cause: z.enum(['restore', 'count']).nullable(),
  qtyDelta: decimal,
  quantityAfter: decimal,
  fromFolderId: id.nullable(),
  toFolderId: id.nullable(),
  note: z.string().nullable(),
  byUserId: id,
  /** Null once that account is deleted. */
  byName: z.string().nullable(),
  at: timestamp,
});

export const userSchema = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  plan: z.enum(PLANS),
  planRenewsAt: timestamp.nullable(),
  createdAt: timestamp,
});

export const inventorySummarySchema = z.object({
  id,
  ownerId: id,
  ownerName: z.string(),
  name: z.string(),
  currency: z.string(),
  role: z.enum(ROLES),
  /** What a fully synced device holds; see `cursor.ts`. */
  cursor: z.string(),
  folderCount: z.number(),
  itemCount: z.number(),
  lowStockCount: z.number(),
  totalQuantity: decimal,
  totalValue: decimal,
  createdAt: timestamp,
  updatedAt: timestamp,
});

export type Folder = z.infer<typeof folderSchema>;
export type Item = z.infer<typeof itemSchema>;
export type Unit = z.infer<typeof unitSchema>;
export type FieldDef = z.infer<typeof fieldDefSchema>;
export type FieldValue = z.infer<typeof fieldValueSchema>;
export type Movement = z.infer<typeof movementSchema>;
export type User = z.infer<typeof userSchema>;
export type InventorySummary = z.infer<typeof inventorySummarySchema>;

/** A folder's id, or null for the top level of the inventory. */
export type FolderRef = string | null;

export interface RowOf {
  folder: Folder;
  item: Item;
  unit: Unit;
  fieldDef: FieldDef;
}

export const ENTITIES = ['folder', 'item', 'unit', 'fieldDef'] as const;
export type Entity = keyof RowOf;

/** A row together with its kind, so that one list can hold them all. */
export type RowWrite = { [E in Entity]: { entity: E; row: RowOf[E] } }[Entity];

export function isLive<Row extends { deletedAt: string | null }>(
  row: Row | undefined,
): row is Row & { deletedAt: null } {
  return row !== undefined && row.deletedAt === null;
}

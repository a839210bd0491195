import * as z from 'zod';

import { fieldRules, idRule } from './fields';
import { sayInEnglish } from './messages';
import { type Entity, FIELD_TYPES } from './model';

const id = idRule;
const folderRef = id.nullable();
/** Brings back a deleted row. */
const restore = z.literal(true).optional();

const folderFields = z.object({
  name: fieldRules.name,
  parentId: folderRef,
  sortIndex: z.int32(),
});

const itemFields = z.object({
  name: fieldRules.name,
  folderId: folderRef,
  unitId: id.nullable(),
  unitPrice: fieldRules.price,
  minLevel: fieldRules.quantity().nullable(),
  barcode: fieldRules.barcode.nullable(),
  tags: fieldRules.tags,
  /** Only the keys given change; null clears one. */
  fields: z.record(id, z.union([fieldRules.fieldText, z.number(), z.boolean(), z.null()])),
  notes: fieldRules.notes,
  movementNote: fieldRules.movementNote,
});

const unitFields = z.object({ name: fieldRules.shortName, decimals: z.int().min(0).max(3) });

/** Keys that a schema does not name, the derived ones among them, are dropped. */
export const PAYLOADS = {
  folder: {
    create: folderFields.partial().extend({ id, name: fieldRules.name }),
    update: folderFields.partial().extend({ id, restore }),
    /** `seenVersion` is how far the author's copy had synced; later arrivals are spared. */
    delete: z.object({ id, seenVersion: z.int().min(0).optional() }),
  },
  item: {
    create: itemFields
      .partial()
      .extend({ id, name: fieldRules.name, quantity: fieldRules.quantity().optional() }),
    update: itemFields
      .partial()
      .extend({
        id,
        restore,
        quantityDelta: fieldRules.quantityDelta.optional(),
        /** Makes the delta a count: the quantity that the device showed when it was counted. */
        expectedQuantity: fieldRules.quantity().optional(),
        quantity: z.never(sayInEnglish('absolute_quantity')).optional(),
      })
      .refine(
        (change) => change.expectedQuantity === undefined || change.quantityDelta !== undefined,
        sayInEnglish('count_without_delta'),
      ),
    delete: z.object({ id }),
  },
  unit: {
    create: unitFields.partial().extend({ id, name: fieldRules.shortName }),
    update: unitFields.partial().extend({ id }),
    delete: z.object({ id }),
  },
  fieldDef: {
    create: z.object({ id, label: fieldRules.shortName, type: z.enum(FIELD_TYPES) }),
    update: z.object({
      id,
      label: fieldRules.shortName.optional(),
      type: z.enum(FIELD_TYPES).optional(),
    }),
    delete: z.object({ id }),
  },
} satisfies Record<Entity, Record<Op, z.ZodType>>;

export const OPS = ['create', 'update', 'delete'] as const;
export type Op = (typeof OPS)[number];

export type Payload<E extends Entity, O extends Op> = z.output<(typeof PAYLOADS)[E][O]>;

/** One thing that a user did, with its payload checked. */
export type Change = {
  [E in Entity]: { [O in Op]: { entity: E; op: O; payload: Payload<E, O> } }[Op];
}[Entity];

/** A change as it waits on a device and travels to the server. */
export type PendingChange = Change & { id: string; queuedAt: string };

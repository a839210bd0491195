import * as z from 'zod';

import { fieldRules, idRule } from './fields';
import { LIMITS } from './limits';
import { type MessageCode, RULE_MESSAGES } from './messages';
import {
  fieldDefSchema,
  folderSchema,
  inventorySummarySchema,
  itemSchema,
  movementSchema,
  type RowWrite,
  unitSchema,
  userSchema,
} from './model';
import { PLANS } from './plans';
import { ROLES } from './roles';

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export const signUpRequestSchema = z.object({
  email: fieldRules.email,
  password: fieldRules.newPassword,
  displayName: fieldRules.shortName,
});

export const signInRequestSchema = z.object({
  email: fieldRules.email,
  password: z.string().max(LIMITS.passwordMax),
});

export const signInReplySchema = z.object({ token: z.string(), user: userSchema });

export const planRequestSchema = z.object({ plan: z.enum(PLANS) });

export const deleteAccountRequestSchema = signInRequestSchema.pick({ password: true });

export const inventoryRequestSchema = z.object({
  id: idRule.optional(),
  name: fieldRules.inventoryName,
  currency: fieldRules.currency,
});

export const inventoriesReplySchema = z.object({
  inventories: z.array(inventorySummarySchema),
  /** Sent back as `?wait=`, it holds the request open until the list differs. */
  tag: z.string(),
});

export const movementsReplySchema = z.object({
  movements: z.array(movementSchema),
  next: z.string().nullable(),
});

export const syncRequestSchema = z.object({
  inventoryId: idRule,
  /** Empty asks for a first page; absent asks for no page. */
  since: z.string().nullish(),
  deviceId: idRule.optional(),
  /** Each is checked later and by itself, so that one bad change cannot fail the others. */
  changes: z.array(z.looseObject({ id: z.string().toLowerCase() }).catch({ id: '' })).default([]),
});

const remarkSchema = z.object({
  // A newer server may know more codes; `notice` still carries its words.
  code: z.string().transform((code) => (code in RULE_MESSAGES ? (code as MessageCode) : 'invalid')),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export const changeResultSchema = z.object({
  id: z.string(),
  status: z.enum(['applied', 'refused']),
  /** The inventory's version after this change. */
  version: z.number(),
  code: z.string().optional(),
  /** `remarks` in English. */
  notice: z.string().optional(),
  remarks: z.array(remarkSchema).optional(),
});

export const changesPageSchema = z.object({
  role: z.enum(ROLES),
  cursor: z.string(),
  /** The page starts a new download: whatever the device held before is void. */
  reset: z.boolean(),
  more: z.boolean(),
  /** Deleted rows come too, with `deletedAt` set. */
  folders: z.array(folderSchema),
  items: z.array(itemSchema),
  units: z.array(unitSchema),
  fieldDefs: z.array(fieldDefSchema),
  /** Changes from the asking device whose effect these rows now include. */
  settled: z.array(z.string()),
});

export const syncReplySchema = z.object({
  role: z.enum(ROLES),
  results: z.array(changeResultSchema),
  page: changesPageSchema.optional(),
});

export type SignInReply = z.infer<typeof signInReplySchema>;
export type InventoriesReply = z.infer<typeof inventoriesReplySchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type ChangesPage = z.infer<typeof changesPageSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;

export type PageRows = Pick<ChangesPage, 'folders' | 'items' | 'units' | 'fieldDefs'>;

export function rowsOf(page: PageRows): RowWrite[] {
  return [
    ...page.folders.map((row) => ({ entity: 'folder' as const, row })),
    ...page.items.map((row) => ({ entity: 'item' as const, row })),
    ...page.units.map((row) => ({ entity: 'unit' as const, row })),
    ...page.fieldDefs.map((row) => ({ entity: 'fieldDef' as const, row })),
  ];
}

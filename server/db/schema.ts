import type { Kysely } from 'kysely';

import type { Movement } from '@/core/model';
import type { Plan } from '@/core/plans';
import type { Role } from '@/core/roles';

// Decimals are text and times are ISO text, so that no database rounds or shifts them.

export interface UsersTable {
  id: string;
  email: string;
  password_hash: string;
  display_name: string;
  plan: Plan;
  plan_renews_at: string | null;
  created_at: string;
}

export interface SessionsTable {
  token_hash: string;
  user_id: string;
  last_used_at: string;
}

export interface InventoriesTable {
  id: string;
  owner_id: string;
  name: string;
  currency: string;
  epoch: string;
  /** Rises by one for each row and Movement written. */
  version: number;
  folder_count: number;
  item_count: number;
  low_stock_count: number;
  total_quantity: string;
  total_value: string;
  created_at: string;
  updated_at: string;
}

export interface MembershipsTable {
  inventory_id: string;
  user_id: string;
  role: Role;
  added_at: string;
}

/** `body` is the row as the API gives it; the other columns repeat what queries filter by. */
export interface StockTable {
  id: string;
  inventory_id: string;
  version: number;
  deleted_at: string | null;
  body: string;
}

export interface ItemsTable extends StockTable {
  folder_id: string | null;
  /** Null for a deleted item, which does not hold its code. */
  barcode_key: string | null;
}

export interface MovementsTable {
  inventory_id: string;
  version: number;
  id: string;
  item_id: string;
  type: Movement['type'];
  cause: Movement['cause'];
  qty_delta: string;
  quantity_after: string;
  from_folder_id: string | null;
  to_folder_id: string | null;
  note: string | null;
  by_user_id: string;
  at: string;
}

export interface ReceiptsTable {
  inventory_id: string;
  user_id: string;
  change_id: string;
  device_id: string;
  version: number;
  status: 'applied' | 'refused';
  /** The item that the change was about, if any. */
  item_id: string | null;
  /** JSON. */
  remarks: string | null;
}

export interface Tables {
  users: UsersTable;
  sessions: SessionsTable;
  inventories: InventoriesTable;
  memberships: MembershipsTable;
  folders: StockTable;
  items: ItemsTable;
  units: StockTable;
  field_defs: StockTable;
  movements: MovementsTable;
  receipts: ReceiptsTable;
}

/** The database or a transaction on it. */
export type Db = Kysely<Tables>;

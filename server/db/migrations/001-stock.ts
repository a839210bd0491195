import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

const key: Column = (column) => column.primaryKey().notNull();
const required: Column = (column) => column.notNull();
const ownedBy =
  (parent: string): Column =>
  (column) =>
    column.notNull().references(parent).onDelete('cascade');

export async function createStock({ schema }: Kysely<unknown>): Promise<void> {
  const index = (table: string, ...columns: string[]): Promise<void> =>
    schema
      .createIndex(`${table}_by_${columns.join('_')}`)
      .on(table)
      .columns(columns)
      .execute();
  const stockTable = (name: string): CreateTableBuilder<string, string> =>
    schema
      .createTable(name)
      .addColumn('id', 'text', key)
      .addColumn('inventory_id', 'text', ownedBy('inventories.id'))
      .addColumn('version', 'bigint', required)
      .addColumn('deleted_at', 'text');

  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('display_name', 'text', required)
    .addColumn('plan', 'text', required)
    .addColumn('plan_renews_at', 'text')
    .addColumn('created_at', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('last_used_at', 'text', required)
    .execute();
  await index('sessions', 'user_id');

  await schema
    .createTable('inventories')
    .addColumn('id', 'text', key)
    .addColumn('owner_id', 'text', ownedBy('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('epoch', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('folder_count', 'integer', required)
    .addColumn('item_count', 'integer', required)
    .addColumn('low_stock_count', 'integer', required)
    .addColumn('total_quantity', 'text', required)
    .addColumn('total_value', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('updated_at', 'text', required)
    .execute();
  await index('inventories', 'owner_id');

  await schema
    .createTable('memberships')
    .addColumn('inventory_id', 'text', ownedBy('inventories.id'))
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('role', 'text', required)
    .addColumn('added_at', 'text', required)
    .addPrimaryKeyConstraint('memberships_key', ['inventory_id', 'user_id'])
    .execute();
  await index('memberships', 'user_id');

  for (const name of ['folders', 'units', 'field_defs']) {
    await stockTable(name).addColumn('body', 'text', required).execute();
    await index(name, 'inventory_id', 'version');
  }
  await stockTable('items')
    .addColumn('folder_id', 'text')
    .addColumn('barcode_key', 'text')
    .addColumn('body', 'text', required)
    .execute();
  await index('items', 'inventory_id', 'version');
  await index('items', 'inventory_id', 'id');
  await index('items', 'inventory_id', 'folder_id', 'id');
  await index('items', 'inventory_id', 'barcode_key');

  // No foreign key to items or users: history outlives both.
  await schema
    .createTable('movements')
    .addColumn('inventory_id', 'text', ownedBy('inventories.id'))
    .addColumn('version', 'bigint', required)
    .addColumn('id', 'text', required)
    .addColumn('item_id', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('cause', 'text')
    .addColumn('qty_delta', 'text', required)
    .addColumn('quantity_after', 'text', required)
    .addColumn('from_folder_id', 'text')
    .addColumn('to_folder_id', 'text')
    .addColumn('note', 'text')
    .addColumn('by_user_id', 'text', required)
    .addColumn('at', 'text', required)
    .addPrimaryKeyConstraint('movements_key', ['inventory_id', 'version'])
    .execute();
  await index('movements', 'item_id', 'version');

  await schema
    .createTable('receipts')
    .addColumn('inventory_id', 'text', ownedBy('inventories.id'))
    .addColumn('user_id', 'text', required)
    .addColumn('change_id', 'text', required)
    .addColumn('device_id', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('item_id', 'text')
    .addColumn('remarks', 'text')
    .addPrimaryKeyConstraint('receipts_key', ['inventory_id', 'user_id', 'change_id'])
    .execute();
  await index('receipts', 'inventory_id', 'device_id', 'version');
}

import type { Migration } from 'kysely';

import { createStock } from './001-stock';

/** Append only: a released migration is never edited, renamed or removed. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-stock': { up: createStock },
};

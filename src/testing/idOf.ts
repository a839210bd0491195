import { v5 } from 'uuid';

/** Ids must be UUIDs, and tests read better with names. */
export function idOf(name: string): string {
  return v5(name, v5.URL);
}

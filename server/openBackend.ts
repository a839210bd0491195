import { destination, pino } from 'pino';

import type { Backend } from './backend';
import { databaseFile, openDatabase } from './db/database';
import { createAnnouncer } from './inventories/announcer';
import type { Settings } from './settings';

export async function openBackend(
  settings: Settings,
  file: string = databaseFile(settings.dataDir),
): Promise<Backend> {
  return {
    db: await openDatabase(file),
    announcer: createAnnouncer(),
    settings,
    // Standard output is kept for what a command has to tell its user.
    log: pino({ base: undefined }, destination({ dest: 2, sync: true })),
  };
}

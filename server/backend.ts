import type { Logger } from 'pino';

import type { Db } from './db/schema';
import type { Announcer } from './inventories/announcer';
import type { Settings } from './settings';

/** What routes and commands work with. */
export interface Backend {
  db: Db;
  announcer: Announcer;
  settings: Settings;
  log: Logger;
}

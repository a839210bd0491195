// Builds the server and the site into dist/, where they are stale.
import { ensureBuilt } from './lib/build.mjs';
import { runScript } from './lib/processes.mjs';

await runScript(ensureBuilt);

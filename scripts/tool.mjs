// Runs one of the project's tools, installing packages first if they are missing.
import { ensureInstalled } from './lib/install.mjs';
import { finish, runScript } from './lib/processes.mjs';
import { launchTool } from './lib/tools.mjs';

const [name = '', ...args] = process.argv.slice(2);

await runScript(async () => {
  await ensureInstalled();
  await finish(name, launchTool(name, args));
});

// Runs the `stockroom` command from a checkout, after installing and building it.
import { ensureBuilt } from './lib/build.mjs';
import { serverBundle } from './lib/paths.mjs';
import { exitStatus, launch, runScript } from './lib/processes.mjs';

await runScript(async () => {
  await ensureBuilt();
  const server = launch(process.execPath, [serverBundle, ...process.argv.slice(2)]);
  process.exitCode = await exitStatus(server);
});

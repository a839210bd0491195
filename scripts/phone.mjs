// Serves the API on the local network, with Expo's development server beside it.
import { createInterface } from 'node:readline';
import { ensureBuilt } from './lib/build.mjs';
import { serverBundle } from './lib/paths.mjs';
import { exitStatus, launch, runScript, StepFailed } from './lib/processes.mjs';
import { launchTool } from './lib/tools.mjs';

/**
 * Echoes the server's output, and gives the port that it announces: PORT may have been 0.
 * @param {import('node:child_process').ChildProcess} server
 * @returns {Promise<string>}
 */
function announcedPort({ stdout }) {
  return new Promise((resolve, reject) => {
    if (!stdout) throw new Error("The server's output must be piped.");
    createInterface({ input: stdout })
      .on('line', (line) => {
        console.log(line);
        const port = /is running at http:\/\/\S+:(\d+)/.exec(line)?.[1];
        if (port) resolve(port);
      })
      .on('close', () => reject(new StepFailed('The server did not start.')));
  });
}

await runScript(async () => {
  await ensureBuilt();
  const server = launch(process.execPath, [serverBundle, 'serve'], {
    env: { HOST: process.env.HOST || '0.0.0.0' },
    // The keyboard belongs to Expo's menu.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const serverEnded = exitStatus(server);
  const expo = launchTool('expo', ['start', ...process.argv.slice(2)], {
    EXPO_PUBLIC_SERVER_PORT: await announcedPort(server),
  });
  // Returning stops whichever of the two is left.
  process.exitCode = await Promise.race([serverEnded, exitStatus(expo)]);
});

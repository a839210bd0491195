// Runs the Jest tests (`unit`), the browser tests (`e2e`) or both (`all`).
import { ensureBrowser } from './lib/browser.mjs';
import { ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { finish, runScript, StepFailed } from './lib/processes.mjs';
import { launchTool } from './lib/tools.mjs';

const [suite, ...args] = process.argv.slice(2);

const runJest = () => finish('Jest', launchTool('jest', args));

await runScript(async () => {
  if (suite === 'unit') {
    await ensureInstalled();
    return runJest();
  }
  if (suite === 'all' && args.length > 0) {
    throw new StepFailed('To choose tests, use `npm run test:unit --` or `npm run test:e2e --`.');
  }
  await ensureBuilt();
  const CHROMIUM = await ensureBrowser();
  if (suite === 'all') await runJest();
  await finish('Playwright', launchTool('playwright', ['test', ...args], { CHROMIUM }));
});

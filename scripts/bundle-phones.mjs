// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { ensureInstalled } from './lib/install.mjs';
import { finish, runScript } from './lib/processes.mjs';
import { launchTool } from './lib/tools.mjs';

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

await runScript(async () => {
  await ensureInstalled();
  const args = ['export', '-p', 'android', '-p', 'ios', '--output-dir', 'dist/phones'];
  if (!hasHermesCompiler) args.push('--no-bytecode');
  await finish('Exporting the phone bundles', launchTool('expo', args));
});

import { fromRoot } from './paths.mjs';
import { launch } from './processes.mjs';

/** Entry files rather than node_modules/.bin, whose shims need a shell on Windows. */
const entries = new Map([
  ['eslint', 'eslint/bin/eslint.js'],
  ['expo', 'expo/bin/cli'],
  ['jest', 'jest/bin/jest.js'],
  ['playwright', '@playwright/test/cli.js'],
  ['prettier', 'prettier/bin/prettier.cjs'],
  ['tsc', 'typescript/bin/tsc'],
]);

/** Expo's CLI otherwise calls its hosted services, which this project does not use. */
const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Starts one of the project's installed tools.
 * @param {string} name
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 */
export function launchTool(name, args, env = {}) {
  const entry = entries.get(name);
  if (!entry) throw new Error(`Unknown tool: ${name}`);
  return launch(process.execPath, [fromRoot('node_modules', entry), ...args], {
    env: { ...offline, ...env },
  });
}

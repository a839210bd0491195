import { chmod } from 'node:fs/promises';
import { fromRoot, root, serverBundle, siteFolder } from './paths.mjs';
import { precompress } from './precompress.mjs';
import { finish, StepFailed } from './processes.mjs';
import { launchTool } from './tools.mjs';

/**
 * @typedef {object} Target
 * @property {string} name
 * @property {string} output
 * @property {string[]} inputs Everything that can change the output.
 * @property {(destination: string) => Promise<void>} build
 */

const sharedInputs = [
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'scripts/lib/targets.mjs',
];

/** @type {Target} */
const server = {
  name: 'server',
  output: serverBundle,
  inputs: [...sharedInputs, 'server', 'src/core'],
  async build(destination) {
    // Loaded late, because this file is read before anything is installed.
    const esbuild = await import('esbuild');
    const bundling = esbuild.build({
      absWorkingDir: root,
      entryPoints: [fromRoot('server', 'cli.ts')],
      outfile: destination,
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      packages: 'external',
      alias: { '@': './src' },
      banner: { js: '#!/usr/bin/env node' },
    });
    // esbuild has already printed its errors.
    await bundling.catch(() => Promise.reject(new StepFailed('Building the server failed.')));
    await chmod(destination, 0o755);
  },
};

/** @type {Target} */
const site = {
  name: 'site',
  output: siteFolder,
  inputs: [
    ...sharedInputs,
    ...['app', 'src', 'assets', 'public'],
    ...['app.json', 'babel.config.js', 'metro.config.js', 'scripts/lib/precompress.mjs'],
  ],
  async build(destination) {
    const args = ['export', '--platform', 'web', '--output-dir', destination];
    await finish('Building the site', launchTool('expo', args));
    await precompress(destination);
  },
};

/** The server comes first, since its mistakes show in a second. */
export const targets = [server, site];

import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** @param {string[]} parts */
export const fromRoot = (...parts) => path.join(root, ...parts);

export const serverBundle = fromRoot('dist', 'server.mjs');
export const siteFolder = fromRoot('dist', 'web');

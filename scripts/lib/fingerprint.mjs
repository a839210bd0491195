import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { fromRoot } from './paths.mjs';

const notShipped = /^(__tests__|testing|\.DS_Store)$/;

/** @returns {string[]} */
function shippedFiles(/** @type {string} */ entry) {
  const stats = statSync(fromRoot(entry), { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [entry];
  return readdirSync(fromRoot(entry))
    .filter((name) => !notShipped.test(name))
    .sort()
    .flatMap((name) => shippedFiles(`${entry}/${name}`));
}

/**
 * Hashes the names and contents of files, tests aside. Times would mislead: a checkout or a copy
 * changes them without changing the files.
 * @param {string[]} inputs Files and folders, relative to the project.
 */
export function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(shippedFiles)) {
    const bytes = readFileSync(fromRoot(file));
    hash.update(`${file}\0${bytes.length}\0`).update(bytes);
  }
  return hash.digest('hex');
}

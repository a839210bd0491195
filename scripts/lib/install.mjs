import { existsSync, readFileSync } from 'node:fs';
import { fromRoot } from './paths.mjs';
import { exitStatus, finish, launch, StepFailed } from './processes.mjs';

/** npm writes this record last, so an interrupted install has none. */
const installRecord = fromRoot('node_modules', '.package-lock.json');

/** @returns {Record<string, { version?: string, optional?: boolean }>} */
function packagesIn(/** @type {string} */ lockfile) {
  return JSON.parse(readFileSync(lockfile, 'utf8')).packages;
}

function matchesLockfile() {
  const installed = packagesIn(installRecord);
  return Object.entries(packagesIn(fromRoot('package-lock.json'))).every(([folder, wanted]) => {
    const found = installed[folder];
    // Optional packages are mostly other platforms' binaries.
    return folder === '' || (found ? found.version === wanted.version : wanted.optional);
  });
}

function npm(/** @type {string[]} */ ...args) {
  // On Windows npm is a batch file, which only a shell can start.
  return process.platform === 'win32'
    ? launch(['npm', ...args].join(' '), [], { shell: true })
    : launch('npm', args);
}

function requireSupportedNode() {
  const { engines } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));
  const oldest = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new StepFailed(`Stockroom needs Node ${oldest} or newer; this is ${process.version}.`);
  }
}

/** The SQLite driver is compiled for one Node version, and stops loading after an upgrade. */
async function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return (await exitStatus(launch(process.execPath, ['-e', probe], { stdio: 'ignore' }))) === 0;
}

/** Brings node_modules in line with the lockfile, and does nothing if it already is. */
export async function ensureInstalled() {
  requireSupportedNode();
  // The build tools are dev dependencies, which NODE_ENV=production would leave out.
  const flags = ['--include=dev', '--no-audit', '--no-fund'];
  if (!existsSync(installRecord)) {
    console.log('Installing packages. The first time takes a few minutes.');
    await finish('Installing packages', npm('ci', ...flags));
  } else if (!matchesLockfile()) {
    console.log('Updating packages to match the lockfile.');
    await finish('Updating packages', npm('install', '--no-save', ...flags));
  }
  if (!(await sqliteLoads())) {
    await finish('Rebuilding the SQLite driver', npm('rebuild', 'better-sqlite3'));
  }
}

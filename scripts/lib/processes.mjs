import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { root } from './paths.mjs';

/** @typedef {import('node:child_process').ChildProcess} ChildProcess */
/** @typedef {Omit<import('node:child_process').SpawnOptions, 'env'>} SpawnOptions */

/** A failure that its message explains, so no stack trace is printed. */
export class StepFailed extends Error {
  constructor(/** @type {string} */ message, exitCode = 1) {
    super(message);
    this.exitCode = exitCode;
  }
}

/** @type {Set<ChildProcess>} */
const running = new Set();
let stopping = false;

/** Signals every child. Nothing new starts afterwards, so the script ends when they have. */
export function stopChildren(/** @type {NodeJS.Signals} */ signal = 'SIGTERM') {
  stopping = true;
  for (const child of running) child.kill(signal);
}

/**
 * Starts a program in the project's folder. `env` adds to this process's settings.
 * @param {string} command
 * @param {string[]} args
 * @param {SpawnOptions & { env?: Record<string, string> }} [options]
 */
export function launch(command, args, options = {}) {
  if (stopping) throw new StepFailed('Stopped.');
  const env = { ...process.env, ...options.env };
  const child = spawn(command, args, { cwd: root, stdio: 'inherit', ...options, env });
  running.add(child);
  child.once('close', () => running.delete(child));
  return child;
}

/** Waits for a child, and gives its status as a shell would. */
export async function exitStatus(/** @type {ChildProcess} */ child) {
  const [code, signal] = /** @type {[number | null, NodeJS.Signals]} */ (await once(child, 'exit'));
  return code ?? 128 + constants.signals[signal];
}

/**
 * Waits for a child, and ends the script unless it succeeded.
 * @param {string} step What the child does, to name in the failure.
 * @param {ChildProcess} child
 */
export async function finish(step, child) {
  const status = await exitStatus(child);
  if (status !== 0) throw new StepFailed(stopping ? 'Stopped.' : `${step} failed.`, status);
}

/** npm starts scripts through a shell, and Debian's dies of a signal without passing it on. */
function stopWhenOrphaned() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    stopChildren();
  }, 200).unref();
}

/** Runs a script's body, forwarding signals to its children and leaving none behind. */
export async function runScript(/** @type {() => Promise<unknown>} */ body) {
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => stopChildren(signal));
  }
  if (process.env.npm_lifecycle_event) stopWhenOrphaned();
  try {
    await body();
  } catch (error) {
    console.error(error instanceof StepFailed ? error.message : error);
    process.exitCode = error instanceof StepFailed ? error.exitCode : 1;
  } finally {
    stopChildren();
  }
}

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const bundle = path.join(__dirname, '..', '..', 'dist', 'server.mjs');

export type Settings = Record<string, string>;

export interface TestServer {
  /** Such as `http://127.0.0.1:41234`. It stays the same across restarts. */
  readonly url: string;
  readonly dataDir: string;
  /** Everything that the server has printed. */
  output(): string;
  /** Starts again on the same port and data, with `settings` added for this run. */
  start(settings?: Settings): Promise<void>;
  /** `SIGKILL` stands in for a crash. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  restart(settings?: Settings): Promise<void>;
  /** Undoes a stop or added settings, so that the next test finds the usual server. */
  reset(): Promise<void>;
}

/** A developer's own settings must never point a test at real data or an outside host. */
function inheritedSettings(): NodeJS.ProcessEnv {
  const { DATABASE_URL, LOOKUP_URL, PUBLIC_URL, ...rest } = process.env;
  return rest;
}

/** Starts the built server on a free loopback port. */
export async function startServer(dataDir: string, usual: Settings = {}): Promise<TestServer> {
  let child: ChildProcess | undefined;
  let printed = '';
  let altered = false;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;

  function launch(port: string, settings: Settings = {}): Promise<string> {
    if (isRunning()) throw new Error('The server is already running.');
    const place = { HOST: '127.0.0.1', PORT: port, DATA_DIR: dataDir };
    const started = spawn(process.execPath, [bundle, 'serve'], {
      env: { ...inheritedSettings(), ...usual, ...settings, ...place },
    });
    child = started;
    altered = Object.keys(settings).length > 0;
    const from = printed.length;
    return new Promise((resolve, reject) => {
      const record = (text: string) => (printed += text);
      const announce = () => {
        const url = /is running at (http:\/\/[\d.]+:\d+)\s/.exec(printed.slice(from))?.[1];
        if (!url) return;
        started.stdout.off('data', announce);
        resolve(url);
      };
      started.stderr.setEncoding('utf8').on('data', record);
      started.stdout.setEncoding('utf8').on('data', record).on('data', announce);
      started.once('error', reject);
      started.once('close', () => reject(new Error(`The server ended:\n${printed.slice(from)}`)));
    });
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    const stopping = child;
    if (!stopping || !isRunning()) return;
    const ended = once(stopping, 'exit', { signal: AbortSignal.timeout(15_000) });
    stopping.kill(signal);
    await ended.catch(() => {
      stopping.kill('SIGKILL');
      throw new Error(`The server was still running 15 s after ${signal}.`);
    });
  }

  const url = await launch('0');

  async function start(settings?: Settings) {
    await launch(new URL(url).port, settings);
  }

  async function restart(settings?: Settings) {
    await stop();
    await start(settings);
  }

  async function reset() {
    if (altered || !isRunning()) await restart();
  }

  return { url, dataDir, output: () => printed, start, stop, restart, reset };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createApp } from '../app';
import { openBackend } from '../openBackend';
import { OperatorError, type Settings } from '../settings';

const GRACE_MS = 3_000;

/** Serves until the process is told to stop, then lets the requests under way finish. */
export async function serve(settings: Settings, siteDir: string): Promise<void> {
  const backend = await openBackend(settings);
  const server = createServer(getRequestListener(createApp(backend, siteDir).fetch));
  try {
    await once(server.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await backend.db.destroy();
    throw new OperatorError(
      `Cannot listen on ${settings.host}:${settings.port}; set PORT or HOST. (${String(error)})`,
    );
  }
  console.log(`Stockroom is running at ${addressOf(server.address())}`);
  if (settings.publicUrl) console.log(`Its public address is ${settings.publicUrl}`);

  await new Promise((stop) => ['SIGINT', 'SIGTERM'].forEach((name) => process.on(name, stop)));
  const closed = once(server.close(), 'close');
  backend.announcer.wakeAll();
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
  await backend.db.destroy();
}

function addressOf(bound: AddressInfo | string | null): string {
  const { address, family, port } = bound as AddressInfo;
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

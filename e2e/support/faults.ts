import type { BrowserContext } from '@playwright/test';

/** Adds to `faults` each uncaught error, and each request for anything but the test's server. */
export function watchForFaults(context: BrowserContext, serverUrl: string, faults: string[]): void {
  const ownHost = new URL(serverUrl).host;
  const checkAddress = (address: string) => {
    // `blob:` and `data:` addresses have no host, and never reach the network.
    const { host } = new URL(address);
    if (host && host !== ownHost) faults.push(`Request to another host: ${address}`);
  };
  context.on('request', (request) => checkAddress(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));
  context.on('weberror', (event) => {
    const error = event.error();
    faults.push(`Uncaught error: ${error.stack || error.message}`);
  });
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createApi, type Account, type Api } from './api';
import { createCamera, prepareFeed, type Camera } from './camera';
import { watchForFaults } from './faults';
import { startServer, type Settings, type TestServer } from './server';

interface PerWorker {
  /** Extra settings for the server: `test.use({ serverSettings })`, at the top of a file. */
  serverSettings: Settings;
  workerFolder: string;
  workerServer: TestServer;
}

interface PerTest {
  server: TestServer;
  api: Api;
  /** A new account. Tests share a server, and their accounts keep them apart. */
  account: Account;
  /** Using this also grants the camera permission to `page`. */
  camera: Camera;
  /** Opens a page with storage of its own, as a second device has. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Whatever is left in here when the test ends fails it. */
  faults: string[];
}

const feedIn = (folder: string) => path.join(folder, 'camera.y4m');

export const test = base.extend<PerTest, PerWorker>({
  serverSettings: [{}, { scope: 'worker', option: true }],

  workerFolder: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'stockroom-e2e-'));
      await use(folder);
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
    { scope: 'worker' },
  ],

  workerServer: [
    async ({ workerFolder, serverSettings }, use) => {
      const server = await startServer(path.join(workerFolder, 'data'), serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ launchOptions, workerFolder }, use) => {
      const cameraFlags = await prepareFeed(feedIn(workerFolder));
      await use({ ...launchOptions, args: [...(launchOptions.args ?? []), ...cameraFlags] });
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, use, testInfo) => {
    const from = workerServer.output().length;
    await use(workerServer);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: workerServer.output().slice(from) });
    }
    await workerServer.reset();
  },

  baseURL: ({ server }, use) => use(server.url),
  api: ({ server }, use) => use(createApi(server.url)),
  account: async ({ api }, use) => use(await api.register()),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults, 'no page throws or calls another host').toEqual([]);
  },

  context: async ({ context, server, faults }, use) => {
    watchForFaults(context, server.url, faults);
    await use(context);
  },

  openDevice: async ({ browser, server, faults }, use) => {
    const opened: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      opened.push(context);
      watchForFaults(context, server.url, faults);
      return context.newPage();
    });
    await Promise.all(opened.map((context) => context.close()));
  },

  camera: async ({ context, workerFolder }, use) => {
    const camera = createCamera(feedIn(workerFolder));
    await context.grantPermissions(['camera']);
    await use(camera);
    await camera.showNothing();
  },
});

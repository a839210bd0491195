import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import * as sessions from '@/services/session';
import { thisDevice } from '@/services/thisDevice';
import { type InProcessServer, startServer } from '@/testing/inProcessServer';
import { camera } from '@/testing/jest/camera';
import { secrets } from '@/testing/jest/secureStore';
import { forgetDatabases } from '@/testing/sqliteStandIn';
import { toasts } from '@/ui/toast';

interface Network {
  online: boolean;
  /** The base address of every request that the app has made. */
  asked: Set<string | undefined>;
}

export const network: Network = { online: true, asked: new Set() };

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const { openSession } = sessions;
const running: sessions.Session[] = [];
let server: InProcessServer;

export function currentServer(): InProcessServer {
  return server;
}

/** Gives each test of the file a fresh install of the app and an empty server. */
export function setUpPhone(): void {
  // A wait ends as soon as it is met, so a long limit costs time only on a slow machine.
  configure({ asyncUtilTimeout: 15_000 });

  beforeEach(async () => {
    server = await startServer();
    const { adapter } = server;
    Object.assign(network, { online: true, asked: new Set() });
    thisDevice.adapter = (request) => {
      network.asked.add(request.baseURL);
      return network.online ? adapter(request) : Promise.reject(new Error('Network Error'));
    };
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    jest.spyOn(sessions, 'openSession').mockImplementation(async (...parts) => {
      const session = await openSession(...parts);
      running.push(session);
      return session;
    });
    Object.assign(camera, { access: 'allowed', answer: 'allowed' });
    secrets.clear();
    forgetDatabases();
    await AsyncStorage.clear();
  });

  afterEach(async () => {
    await quit();
    await server.close();
  });
}

/**
 * Starts the app's own routes, as a link to `address` would. `renderRouter` does the same but
 * freezes the clock, which the server's waits and the client's retries need running.
 */
export function launch(address = '/'): void {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext('./app')} location={address} />);
}

/** Ends the app as the system would: only what it has already stored is left. */
export async function quit(): Promise<void> {
  await cleanupAsync();
  toasts.set([]);
  for (const { syncer, listWatcher } of running.splice(0)) {
    syncer.stop();
    listWatcher.pause();
  }
}

export async function moveAppTo(state: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

import { Axios, type AxiosAdapter, AxiosError, type AxiosResponse, CanceledError } from 'axios';

import { createApp } from '../../server/app';
import type { Backend } from '../../server/backend';
import { openBackend } from '../../server/openBackend';
import { readSettings } from '../../server/settings';

export const SERVER_URL = 'http://stockroom.test';

export interface InProcessServer {
  backend: Backend;
  /** Hands each request to the server's own handler. No socket is opened. */
  adapter: AxiosAdapter;
  /** Ends the requests that wait for news, and drops the database. */
  close(): Promise<void>;
}

/** The real server on an in-memory database. */
export async function startServer(): Promise<InProcessServer> {
  const backend = await openBackend(readSettings({}), ':memory:');
  const app = createApp(backend);
  const underWay = new Map<AbortController, Promise<unknown>>();
  let closed = false;

  const adapter: AxiosAdapter = async (config) => {
    if (closed) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const hangUp = new AbortController();
    const hungUp = new Promise<never>((_, reject) =>
      hangUp.signal.addEventListener('abort', () => reject(new CanceledError())),
    );
    const abort = (): void => hangUp.abort();
    config.signal?.addEventListener?.('abort', abort);

    const answer = (async (): Promise<AxiosResponse<string>> => {
      const reply = await app.request(new Axios({}).getUri(config), {
        method: config.method?.toUpperCase(),
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data as string | undefined,
        signal: hangUp.signal,
      });
      const { status, statusText, headers } = reply;
      const data = await reply.text();
      return { status, statusText, headers: Object.fromEntries(headers), data, config };
    })().finally(() => underWay.delete(hangUp));
    underWay.set(hangUp, answer);

    const response = await Promise.race([answer, hungUp]).finally(() =>
      config.signal?.removeEventListener?.('abort', abort),
    );
    if (config.validateStatus?.(response.status) ?? true) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
  };

  return {
    backend,
    adapter,
    async close() {
      closed = true;
      for (const hangUp of underWay.keys()) hangUp.abort();
      // A request that was hung up on before it began to wait has missed its abort.
      const sweep = setInterval(backend.announcer.wakeAll, 5);
      await Promise.allSettled(underWay.values());
      clearInterval(sweep);
      await backend.db.destroy();
    },
  };
}

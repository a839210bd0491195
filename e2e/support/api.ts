import { randomUUID } from 'node:crypto';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

// These shapes are written out here, not imported, so that the tests hold the server to its contract.
export interface Change {
  id: string;
  entity: string;
  op: string;
  queuedAt: string;
  payload: Record<string, unknown>;
}

export interface ChangeResult {
  id: string;
  status: 'applied' | 'refused';
  code?: string;
  notice?: unknown;
}

export interface Client {
  /** Calls a route under `/api`, and gives the reply whatever its status. */
  send<Body = any>(
    method: Method,
    route: string,
    body?: unknown,
  ): Promise<{ status: number; body: Body }>;
  /** Calls a route under `/api`, and gives the body. Throws unless the call succeeded. */
  call<Body = any>(method: Method, route: string, body?: unknown): Promise<Body>;
}

export interface Account extends Client {
  id: string;
  email: string;
  password: string;
  displayName: string;
  token: string;
  createInventory(name?: string, currency?: string): Promise<{ id: string; name: string }>;
  /** Posts any number of changes, in as many requests as the limit needs. */
  sync(inventoryId: string, changes: Change[]): Promise<ChangeResult[]>;
}

export interface Api extends Client {
  register(
    details?: Partial<Pick<Account, 'email' | 'password' | 'displayName'>>,
  ): Promise<Account>;
}

const CHANGES_PER_REQUEST = 1000;

export function change(entity: string, op: string, payload: Change['payload']): Change {
  return { id: randomUUID(), entity, op, queuedAt: new Date().toISOString(), payload };
}

function createClient(serverUrl: string, token?: string): Client {
  const send: Client['send'] = async (method, route, body) => {
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    const isRaw = body === undefined || body instanceof FormData || body instanceof Blob;
    if (!isRaw) headers.set('content-type', 'application/json');
    const reply = await fetch(`${serverUrl}/api${route}`, {
      method,
      headers,
      body: isRaw ? body : JSON.stringify(body),
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, body: await (isJson ? reply.json() : reply.text()) };
  };
  const call: Client['call'] = async (method, route, body) => {
    const reply = await send(method, route, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${route} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
  };
  return { send, call };
}

async function postChanges(client: Client, inventoryId: string, all: Change[]) {
  const results: ChangeResult[] = [];
  for (let from = 0; from < all.length; from += CHANGES_PER_REQUEST) {
    const changes = all.slice(from, from + CHANGES_PER_REQUEST);
    results.push(...(await client.call('POST', '/sync', { inventoryId, changes })).results);
  }
  return results;
}

/** The API as someone who is not signed in sees it. */
export function createApi(serverUrl: string): Api {
  const anonymous = createClient(serverUrl);
  return {
    ...anonymous,
    async register(details) {
      const credentials = {
        email: `${randomUUID()}@example.com`,
        password: 'correct horse battery',
        displayName: 'Robin',
        ...details,
      };
      const { token, user } = await anonymous.call('POST', '/auth/account', credentials);
      const client = createClient(serverUrl, token);
      return {
        ...client,
        ...credentials,
        id: user.id,
        token,
        createInventory: (name = 'Workshop', currency = 'USD') =>
          client.call('POST', '/inventories', { name, currency }),
        sync: (inventoryId, changes) => postChanges(client, inventoryId, changes),
      };
    },
  };
}

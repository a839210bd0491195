import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import type { Backend } from './backend';
import { HttpError } from './http/errors';
import { requireSignIn, type SignedIn } from './http/signedIn';
import { siteRoutes } from './http/site';
import { accountRoutes } from './routes/account';
import { inventoryRoutes } from './routes/inventories';
import { signInRoutes } from './routes/signIn';
import { stockRoutes } from './routes/stock';
import { syncRoutes } from './routes/sync';

/** The API under `/api`, and the web site if its folder is given. */
export function createApp(backend: Backend, siteDir?: string): Hono {
  const api = new Hono<SignedIn>()
    .use(async (c, next) => {
      c.header('Cache-Control', 'no-store');
      await next();
    })
    .get('/health', (c) => c.json({ status: 'ok' }))
    .route('/', signInRoutes(backend))
    // Everything below needs a token.
    .use(requireSignIn(backend))
    .route('/', accountRoutes(backend))
    .route('/', inventoryRoutes(backend))
    .route('/', stockRoutes(backend))
    .route('/', syncRoutes(backend))
    .all('*', () => {
      throw new HttpError(404, 'unknown_route', 'The API has no such route.');
    });

  // Whether to insist on https is for the proxy in front to say.
  const app = new Hono().use(secureHeaders({ strictTransportSecurity: false })).route('/api', api);
  if (siteDir) app.route('/', siteRoutes(siteDir));

  return app.onError((thrown, c) => {
    if (thrown instanceof HttpError) return c.json(thrown.body, thrown.status);
    backend.log.error({ err: thrown, method: c.req.method, route: c.req.routePath }, 'failed');
    const fault = new HttpError(500, 'server_fault', 'The server had a problem. Try again.');
    return c.json(fault.body, fault.status);
  });
}

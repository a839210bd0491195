import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Files whose names carry a hash of their content. */
const FINGERPRINTED = /^\/(?:_expo\/static|assets)\//;

/** Serves the built web site. Any other address is one of the app's own, and gets its page. */
export function siteRoutes(root: string): Hono {
  return new Hono()
    .get('*', async (c, next) => {
      await next();
      const forever = FINGERPRINTED.test(c.req.path) && c.res.ok;
      c.header('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', (c, next) => (FINGERPRINTED.test(c.req.path) ? c.text('Not found', 404) : next()))
    .get('*', serveStatic({ root, path: 'index.html', precompressed: true }));
}

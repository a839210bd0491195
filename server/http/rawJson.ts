import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const compress = promisify(gzip);
const WORTH_COMPRESSING = 16_000;

/** One JSON object from plain values and values that are JSON already, such as stored rows. */
export function joinJson(plain: object, raw: Record<string, string>): string {
  const members = Object.entries(raw).map(([name, json]) => `${JSON.stringify(name)}:${json}`);
  return `{${[JSON.stringify(plain).slice(1, -1), ...members].filter(Boolean).join(',')}}`;
}

export function jsonArray(rows: readonly { body: string }[]): string {
  return `[${rows.map(({ body }) => body).join(',')}]`;
}

export async function sendJson(
  c: Context,
  json: string,
  status: ContentfulStatusCode = 200,
): Promise<Response> {
  c.header('Content-Type', 'application/json');
  if (json.length < WORTH_COMPRESSING || !c.req.header('Accept-Encoding')?.includes('gzip')) {
    return c.body(json, status);
  }
  return c.body(await compress(json, { level: 1 }), status, { 'Content-Encoding': 'gzip' });
}

import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { HttpError } from './errors';

/** Call before reading a body. Each route knows its own limit. */
export async function limitBody(c: Context, maxSize: number): Promise<void> {
  const onError = (): never => {
    throw new HttpError(413, 'too_large', `This request can be at most ${maxSize / 1e6} MB.`);
  };
  await bodyLimit({ maxSize, onError })(c, async () => {});
}

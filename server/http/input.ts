import type { Context } from 'hono';
import type * as z from 'zod';

import { describeIssues } from '@/core/fields';
import { LIMITS } from '@/core/limits';

import { limitBody } from './limitBody';
import { HttpError } from './errors';

export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new HttpError(400, 'invalid', describeIssues(parsed.error));
  return parsed.data;
}

/** The request's JSON, refused before it is read if it is too large. */
export async function readJson<Schema extends z.ZodType>(
  c: Context,
  schema: Schema,
): Promise<z.output<Schema>> {
  await limitBody(c, LIMITS.syncBytes);
  const text = await c.req.text();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new HttpError(400, 'invalid', 'The request body must be JSON.');
  }
  return checked(schema, json);
}

/** A route's `:id`. UUIDs are the same in either case. */
export function idParam(c: Context, name = 'id'): string {
  return (c.req.param(name) ?? '').toLowerCase();
}

import * as z from 'zod';

import { type Change, OPS, PAYLOADS } from './changes';
import { describeIssues, idRule } from './fields';
import type { Remark } from './messages';
import { ENTITIES } from './model';

const changeIdSchema = z.object({ id: idRule });

const envelopeSchema = z.object({
  entity: z.enum(ENTITIES),
  op: z.enum(OPS),
  payload: z.unknown(),
});

export type ParsedChange = { ok: true; change: Change } | { ok: false; refusal: Remark };

export function parseChange(input: unknown): ParsedChange {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return invalid(envelope.error);
  const { entity, op, payload } = envelope.data;
  const parsed = PAYLOADS[entity][op].safeParse(payload);
  if (!parsed.success) return invalid(parsed.error);
  // The schema was picked by entity and op, which the compiler cannot follow.
  return { ok: true, change: { entity, op, payload: parsed.data } as Change };
}

/** A queued change also needs an id, which its receipt is kept under. */
export function parseQueuedChange(input: unknown): ParsedChange {
  const id = changeIdSchema.safeParse(input);
  return id.success ? parseChange(input) : invalid(id.error);
}

function invalid(error: z.ZodError): ParsedChange {
  return { ok: false, refusal: { code: 'invalid', params: { reason: describeIssues(error) } } };
}

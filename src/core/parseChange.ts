import * as z from 'zod';

import { type Change, OPS, PAYLOADS } from './changes';
import { describeIssues } from './fields';
import type { Remark } from './messages';
import { ENTITIES } from './model';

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

function invalid(error: z.ZodError): ParsedChange {
  return { ok: false, refusal: { code: 'invalid', params: { reason: describeIssues(error) } } };
}

import { resolve } from 'node:path';

import * as z from 'zod';

import { describeIssues } from '@/core/fields';

const webAddress = z.url({ protocol: /^https?$/, error: 'Give an http or https address.' });
const PORT_PROBLEM = 'Give a port from 0 to 65535.';

const settingsSchema = z
  .object({
    PORT: z.coerce
      .number(PORT_PROBLEM)
      .int(PORT_PROBLEM)
      .min(0, PORT_PROBLEM)
      .max(65_535, PORT_PROBLEM)
      .default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('./data'),
    PUBLIC_URL: webAddress.optional(),
    // Running on SQLite while the operator believes otherwise would put data in the wrong place.
    DATABASE_URL: z.never('This release stores its data in SQLite only. Unset it.').optional(),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
  }));

export type Settings = z.output<typeof settingsSchema>;

/** A fault that the operator can mend, shown without a stack trace. */
export class OperatorError extends Error {}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success) throw new OperatorError(describeIssues(parsed.error));
  return parsed.data;
}

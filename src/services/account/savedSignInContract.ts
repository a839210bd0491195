import * as z from 'zod';

import { signInReplySchema } from '@/core/protocol';

export const savedSignInSchema = signInReplySchema.extend({ serverUrl: z.string() });
export type SavedSignIn = z.infer<typeof savedSignInSchema>;

/** Where the token rests between starts. */
export interface SecretSlot {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

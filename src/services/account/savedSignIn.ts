import { type SavedSignIn, savedSignInSchema } from './savedSignInContract';
import { secretSlot } from './secretSlot';

export async function readSavedSignIn(): Promise<SavedSignIn | null> {
  const json = await secretSlot.read();
  try {
    return json === null ? null : savedSignInSchema.parse(JSON.parse(json));
  } catch {
    // Signing in again mends it, where an error would stop every start.
    return null;
  }
}

export function saveSignIn(signIn: SavedSignIn): Promise<void> {
  return secretSlot.write(JSON.stringify(signIn));
}

/** Leaves alone a newer sign-in that another tab has made. */
export async function forgetSignIn({ token }: SavedSignIn): Promise<void> {
  if ((await readSavedSignIn())?.token === token) await secretSlot.clear();
}

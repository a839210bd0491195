import { type SavedSignIn, savedSignInSchema } from './savedSignInContract';
import { secretSlot } from './secretSlot';

export async function readSavedSignIn(): Promise<SavedSignIn | null> {
  const json = await secretSlot.read();
  return json === null ? null : (savedSignInSchema.safeParse(JSON.parse(json)).data ?? null);
}

export function saveSignIn(signIn: SavedSignIn): Promise<void> {
  return secretSlot.write(JSON.stringify(signIn));
}

/** Leaves alone a newer sign-in that another tab has made. */
export async function forgetSignIn({ token }: SavedSignIn): Promise<void> {
  if ((await readSavedSignIn())?.token === token) await secretSlot.clear();
}

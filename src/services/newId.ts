import { getRandomBytes } from 'expo-crypto';
import { v7 } from 'uuid';

/** `randomUUID` is missing on a plain-http page. Version 7 also keeps database indexes compact. */
export function newId(): string {
  return v7({ random: getRandomBytes(16) });
}

/** The keychain. A test clears it to get a fresh install. */
export const secrets = new Map<string, string>();

export async function getItemAsync(key: string): Promise<string | null> {
  return secrets.get(key) ?? null;
}

export async function setItemAsync(key: string, secret: string): Promise<void> {
  secrets.set(key, secret);
}

export async function deleteItemAsync(key: string): Promise<void> {
  secrets.delete(key);
}

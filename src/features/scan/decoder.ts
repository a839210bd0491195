/** Phones decode with the system's own reader, which needs no setting up. */
export async function prepareDecoder(): Promise<void> {}

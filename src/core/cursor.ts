/**
 * How much of an inventory a device holds. Items come in pages, but every page brings all the
 * folders, units and fields up to `head`, so a device never sees half of a rearranged tree.
 */
export interface Cursor {
  /** Changes when the server is restored from a backup, which makes older cursors worthless. */
  epoch: string;
  head: number;
  itemsUpTo: number;
}

export function formatCursor({ epoch, head, itemsUpTo }: Cursor): string {
  return `${epoch}.${head}.${itemsUpTo}`;
}

export function parseCursor(text: string | null | undefined): Cursor | null {
  const [, epoch, head, itemsUpTo] = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})$/.exec(text ?? '') ?? [];
  return epoch === undefined ? null : { epoch, head: Number(head), itemsUpTo: Number(itemsUpTo) };
}

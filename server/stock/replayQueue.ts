import type { Change } from '@/core/changes';
import { parseCursor } from '@/core/cursor';
import { idRule } from '@/core/fields';
import { describeRemarks, type Remark } from '@/core/messages';
import { type ParsedChange, parseQueuedChange } from '@/core/parseChange';
import type { ChangeResult, SyncRequest } from '@/core/protocol';
import { can } from '@/core/roles';
import { ruleFor } from '@/core/rules/decide';

import { inBatches } from '../db/batches';
import type { ReceiptsTable } from '../db/schema';
import type { Ledger } from './ledger';

/**
 * Applies a device's changes in order, and gives each one's receipt. A change with a receipt is
 * never applied again. Receipts come before the role, so a demoted editor learns what had landed.
 */
export async function replayQueue(ledger: Ledger, request: SyncRequest): Promise<ReceiptsTable[]> {
  const { userId, role, inventory } = ledger.access;
  const deviceId = request.deviceId ?? userId;
  const seenVersion = parseCursor(request.since)?.itemsUpTo;

  const stored = await inBatches(request.changes, (batch) =>
    ledger.tx
      .selectFrom('receipts')
      .selectAll()
      .where('inventory_id', '=', inventory.id)
      .where('user_id', '=', userId)
      .where(
        'change_id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute(),
  );
  const receipts = new Map(stored.map((receipt) => [receipt.change_id, receipt]));

  const fresh = new Map<string, ParsedChange>();
  for (const change of request.changes) {
    if (receipts.has(change.id) || fresh.has(change.id)) continue;
    fresh.set(change.id, can(role, 'edit') ? parseQueuedChange(change) : FORBIDDEN);
  }
  await ledger.preload([...fresh.values()].flatMap((parsed) => (parsed.ok ? parsed.change : [])));

  const issued: ReceiptsTable[] = [];
  for (const [id, parsed] of fresh) {
    const outcome = parsed.ok
      ? await ledger.apply(ruleFor(withSeenVersion(parsed.change, seenVersion)), {
          deviceId,
          queued: true,
        })
      : { status: 'refused' as const, refusal: parsed.refusal };
    const remarks = outcome.status === 'refused' ? [outcome.refusal] : outcome.notices;
    const receipt: ReceiptsTable = {
      inventory_id: inventory.id,
      user_id: userId,
      change_id: id,
      device_id: deviceId,
      version: ledger.version,
      status: outcome.status,
      item_id: parsed.ok && parsed.change.entity === 'item' ? parsed.change.payload.id : null,
      remarks: remarks.length ? JSON.stringify(remarks) : null,
    };
    receipts.set(id, receipt);
    if (parsed.ok || idRule.safeParse(id).success) issued.push(receipt);
  }

  // A viewer writes nothing at all, not even receipts.
  if (can(role, 'edit')) {
    await inBatches(issued, (batch) => ledger.tx.insertInto('receipts').values(batch).execute());
  }
  return request.changes.flatMap(({ id }) => receipts.get(id) ?? []);
}

export function resultOf({ change_id: id, status, version, remarks }: ReceiptsTable): ChangeResult {
  if (remarks === null) return { id, status, version };
  const said = JSON.parse(remarks) as Remark[];
  return { id, status, version, code: said[0]?.code, notice: describeRemarks(said), remarks: said };
}

const FORBIDDEN: ParsedChange = { ok: false, refusal: { code: 'forbidden' } };

/** A client that does not say what it had seen of a folder has seen no more than its cursor. */
function withSeenVersion(change: Change, seenVersion: number | undefined): Change {
  return change.entity === 'folder' && change.op === 'delete'
    ? { ...change, payload: { seenVersion, ...change.payload } }
    : change;
}

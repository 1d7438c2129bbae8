import { DAY_MINUTES, MINUTE_MS, SECOND_MS } from '@rumfa/contract/core/lagos-time';
import type { NotNull } from 'kysely';

import type { Reader, Tx } from '../../platform/runtime';
import type { DeliveryRow } from './tables';

const LIVE_POLL_INTERVAL_MS = 30 * SECOND_MS;
const BILL_POLL_TIMEOUT_MS = 14 * DAY_MINUTES * MINUTE_MS;

export type PartnerDeliveryRow = DeliveryRow & { partnerId: string; quoteId: string };

type SyncState = Pick<
  DeliveryRow,
  'isSent' | 'reportVersion' | 'reportStatus' | 'cancelRequestedBy' | 'isCancelRefused' | 'syncAt'
>;

/** Writes columns that no client sees, so it emits no event. */
export async function updateSyncState(
  { db }: Reader,
  deliveryId: string,
  changes: Partial<SyncState>,
): Promise<void> {
  await db.updateTable('deliveries').set(changes).where('id', '=', deliveryId).execute();
}

/** An ended delivery is polled for its bill, at intervals that double. */
function getNextSyncTime({ endedAt }: DeliveryRow, now: Date): Date | null {
  if (!endedAt) return new Date(now.getTime() + LIVE_POLL_INTERVAL_MS);
  const elapsedMs = now.getTime() - endedAt.getTime();
  if (elapsedMs >= BILL_POLL_TIMEOUT_MS) return null;
  return new Date(now.getTime() + Math.max(elapsedMs, LIVE_POLL_INTERVAL_MS));
}

/**
 * Schedules the next sync before this one starts, so that a crash retries and a concurrent run does
 * nothing. Returns the row as it was before the claim, or undefined when it is not due.
 */
export async function claimDueDelivery(
  tx: Tx,
  deliveryId: string,
): Promise<PartnerDeliveryRow | undefined> {
  const delivery = await tx.db
    .selectFrom('deliveries')
    .selectAll()
    .where('id', '=', deliveryId)
    .where('syncAt', '<=', tx.now)
    .forNoKeyUpdate()
    .$narrowType<{ partnerId: NotNull; quoteId: NotNull }>()
    .executeTakeFirst();
  if (delivery)
    await updateSyncState(tx, deliveryId, {
      isSent: true,
      syncAt: getNextSyncTime(delivery, tx.now),
    });
  return delivery;
}

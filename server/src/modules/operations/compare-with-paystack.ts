import type { TimeRange } from '@rumfa/contract/core/lagos-time';
import { type RawBuilder, sql } from 'kysely';

import type { Reader } from '../../platform/runtime';
import type { MovementGateway, MovementKind } from '../../ports/paystack';
import type { Difference } from './difference';

interface RecordedMovement {
  /** Equals `Movement.id`. */
  id: string;
  reference: string;
  amountKobo: number;
  /** True for a payout in progress, which Paystack may not have received yet. */
  mayBeUnsent: boolean;
}

/** Each query selects id, reference, amount_kobo, recorded_at and may_be_unsent, in that order. */
const RECORDED_MOVEMENTS: Record<MovementKind, RawBuilder<unknown>> = {
  // A charge of the wrong amount or currency posts nothing, so its refund is its only record.
  charge: sql`
    select charge_id, charge_ref, coalesce(sale.amount_kobo, 0), paid_at, false
    from payments left join wallet_txns as sale on sale.ref = payments.reference
    where payments.status = 'paid'
    union all
    select refunds.charge_id, refunds.reference, refunds.amount_kobo, refunds.created_at, false
    from refunds join payments on payments.reference = refunds.payment_ref
    where refunds.charge_id is distinct from payments.charge_id`,
  refund: sql`
    select provider_id, reference, case when status = 'failed' then 0 else amount_kobo end,
      queued_at, false
    from refunds where provider_id is not null`,
  dispute: sql`
    select replace(reference, 'dispute-', ''), payment_ref, amount_kobo, created_at, false
    from refunds where kind = 'dispute'`,
  transfer: sql`
    select reference, reference,
      (select coalesce(-sum(amount_kobo), 0) from wallet_txns
        where ref in (reference, reference || '-restored')),
      created_at, status in ('requested', 'processing')
    from payouts`,
};

/** Lists the movements recorded within `range`, and those with one of `ids` whatever their date. */
async function listRecordedMovements(
  { db }: Reader,
  kind: MovementKind,
  range: TimeRange,
  ids: string[],
): Promise<RecordedMovement[]> {
  const { rows } = await sql<RecordedMovement>`
    select * from (${RECORDED_MOVEMENTS[kind]})
      as movement (id, reference, amount_kobo, recorded_at, may_be_unsent)
    where (recorded_at >= ${range.start} and recorded_at < ${range.end})
      or id = any(${ids}::text[])`.execute(db);
  return rows;
}

function describeMovement(kind: MovementKind, id: string, reference: string | null): string {
  return reference && reference !== id
    ? `Paystack ${kind} ${id} (${reference})`
    : `Paystack ${kind} ${id}`;
}

/** Compares every movement of one kind that either side dates within `range`. */
export async function compareWithPaystack(
  reader: Reader,
  paystack: MovementGateway,
  kind: MovementKind,
  range: TimeRange,
): Promise<Difference[]> {
  const listedMovements = await paystack.listMovements(kind, range);
  const unmatchedMovements = new Map(listedMovements.map((movement) => [movement.id, movement]));
  const recordedMovements = await listRecordedMovements(reader, kind, range, [
    ...unmatchedMovements.keys(),
  ]);

  const comparisons: Difference[] = [];
  for (const { id, reference, amountKobo, mayBeUnsent } of recordedMovements) {
    // Paystack may date a movement outside `range`, such as a checkout opened before midnight.
    const movement = unmatchedMovements.get(id) ?? (await paystack.findMovement(kind, id));
    unmatchedMovements.delete(id);
    if (!movement && mayBeUnsent) continue;
    comparisons.push({
      subject: describeMovement(kind, id, reference),
      ledgerKobo: amountKobo,
      actualKobo: movement?.amountKobo ?? 0,
    });
  }
  for (const { id, reference, amountKobo } of unmatchedMovements.values())
    comparisons.push({
      subject: describeMovement(kind, id, reference),
      ledgerKobo: 0,
      actualKobo: amountKobo,
    });
  return comparisons.filter(({ ledgerKobo, actualKobo }) => ledgerKobo !== actualKobo);
}

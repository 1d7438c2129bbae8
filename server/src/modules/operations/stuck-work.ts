import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { sql } from 'kysely';

import type { Reader } from '../../platform/runtime';
import type { RefundRow } from '../payments/tables';
import type { PayoutRow } from '../payouts/tables';

const PAYOUT_OVERDUE_MINUTES = 60;

export type StuckPayout = Pick<PayoutRow, 'reference' | 'businessId' | 'amountKobo' | 'createdAt'>;
export type StuckRefund = Pick<
  RefundRow,
  'reference' | 'chargeId' | 'amountKobo' | 'status' | 'createdAt'
>;

export interface FailedJob {
  name: string;
  lastError: string;
  createdAt: Date;
}

export function listStuckPayouts({ db }: Reader, now: Date): Promise<StuckPayout[]> {
  return db
    .selectFrom('payouts')
    .select(['reference', 'businessId', 'amountKobo', 'createdAt'])
    .where('status', 'in', ['requested', 'processing'])
    .where('createdAt', '<=', addMinutes(now, -PAYOUT_OVERDUE_MINUTES))
    .orderBy('createdAt')
    .execute();
}

export function listStuckRefunds({ db }: Reader): Promise<StuckRefund[]> {
  return db
    .selectFrom('refunds')
    .select(['reference', 'chargeId', 'amountKobo', 'status', 'createdAt'])
    .where('stuck', '=', true)
    .orderBy('createdAt')
    .execute();
}

/** Lists the jobs whose last attempt threw. They are still being retried. */
export async function listFailedJobs({ db }: Reader): Promise<FailedJob[]> {
  const { rows } = await sql<FailedJob>`
    select coalesce(key, task_identifier) as name, last_error, created_at
    from graphile_worker.jobs where last_error is not null order by created_at`.execute(db);
  return rows;
}

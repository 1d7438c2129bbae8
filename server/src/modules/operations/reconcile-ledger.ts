import type { TimeRange } from '@rumfa/contract/core/lagos-time';

import type { Reader } from '../../platform/runtime';
import { MOVEMENT_KINDS, type MovementGateway } from '../../ports/paystack';
import { type BusinessDebt, listDeletedBusinessDebts } from '../account-deletion/debts';
import { compareDerivedTables } from './compare-derived-tables';
import { compareWithPaystack } from './compare-with-paystack';
import type { Difference } from './difference';
import {
  type FailedJob,
  listFailedJobs,
  listStuckPayouts,
  listStuckRefunds,
  type StuckPayout,
  type StuckRefund,
} from './stuck-work';

export interface Reconciliation {
  differences: Difference[];
  stuckPayouts: StuckPayout[];
  stuckRefunds: StuckRefund[];
  failedJobs: FailedJob[];
  debts: BusinessDebt[];
}

/** Only reads. `range` limits the comparison with Paystack; everything else covers all dates. */
export async function reconcileLedger(
  reader: Reader,
  paystack: MovementGateway,
  range: TimeRange,
  now: Date,
): Promise<Reconciliation> {
  const differenceLists = [await compareDerivedTables(reader)];
  // One call at a time, because the servers share Paystack's rate limit.
  for (const kind of MOVEMENT_KINDS)
    differenceLists.push(await compareWithPaystack(reader, paystack, kind, range));
  return {
    differences: differenceLists.flat(),
    stuckPayouts: await listStuckPayouts(reader, now),
    stuckRefunds: await listStuckRefunds(reader),
    failedJobs: await listFailedJobs(reader),
    debts: await listDeletedBusinessDebts(reader),
  };
}

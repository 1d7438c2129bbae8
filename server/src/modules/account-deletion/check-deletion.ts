import type { DeletionBlocker, DeletionCheck } from '@rumfa/contract/account-deletion/schemas';
import { MIN_TRANSFER_KOBO } from '@rumfa/contract/payouts/schemas';
import { sum } from 'es-toolkit';

import type { Reader } from '../../platform/runtime';
import { countUnsettledCampaigns } from '../ads/queries';
import { countUpcomingBookings } from '../bookings/queries';
import { listBranches } from '../businesses/queries';
import type { BranchRow, BusinessRow } from '../businesses/tables';
import { countActiveOrders } from '../orders/queries';
import { countRefundsInProgress } from '../payments/refund-rows';
import { countPayoutsInProgress } from '../payouts/queries';
import { readBalances } from '../wallet/balances';

/** It blocks deletion unless `quantity` is 0. */
type Obligation = Pick<DeletionBlocker, 'kind' | 'quantity' | 'branch'>;

async function listBranchObligations(reader: Reader, branch: BranchRow): Promise<Obligation[]> {
  const scope = { businessId: branch.businessId, branchId: branch.id };
  const orderCounts = await countActiveOrders(reader, branch.id);
  return [
    { kind: 'orders', branch, quantity: sum(Object.values(orderCounts)) },
    { kind: 'bookings', branch, quantity: await countUpcomingBookings(reader, branch.id) },
    { kind: 'refunds', branch, quantity: await countRefundsInProgress(reader, scope) },
    { kind: 'ads', branch, quantity: await countUnsettledCampaigns(reader, scope) },
  ];
}

async function checkBusiness(
  reader: Reader,
  { id: businessId, name: businessName }: BusinessRow,
): Promise<{ blockers: DeletionBlocker[]; availableKobo: number }> {
  const obligations: Obligation[] = [];
  for (const branch of await listBranches(reader, businessId))
    obligations.push(...(await listBranchObligations(reader, branch)));

  const { availableKobo, pendingKobo } = await readBalances(reader, businessId);
  const payableKobo = availableKobo >= MIN_TRANSFER_KOBO ? availableKobo : 0;
  obligations.push(
    { kind: 'pending_money', branch: null, quantity: pendingKobo },
    { kind: 'payouts', branch: null, quantity: await countPayoutsInProgress(reader, businessId) },
    { kind: 'balance', branch: null, quantity: payableKobo },
  );
  const blockers = obligations
    .filter(({ quantity }) => quantity !== 0)
    .map((obligation) => ({ ...obligation, businessId, businessName }));
  return { blockers, availableKobo };
}

export async function checkDeletion(
  reader: Reader,
  ownedBusinesses: BusinessRow[],
): Promise<DeletionCheck> {
  const check: DeletionCheck = {
    ownedBusinessNames: ownedBusinesses.map(({ name }) => name),
    blockers: [],
    forfeitKobo: 0,
    debtKobo: 0,
  };
  for (const business of ownedBusinesses) {
    const { blockers, availableKobo } = await checkBusiness(reader, business);
    check.blockers.push(...blockers);
    if (availableKobo < 0) check.debtKobo -= availableKobo;
    else if (availableKobo < MIN_TRANSFER_KOBO) check.forfeitKobo += availableKobo;
  }
  return check;
}

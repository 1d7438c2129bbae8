import { type Collection, collectionRefusal } from '@rumfa/contract/collections/schemas';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { idTaken } from '@rumfa/contract/core/refusal';

import { lockRequestId } from '../../platform/locks';
import type { Tx } from '../../platform/runtime';
import { holdBranch } from '../businesses/change-branch';
import { requestPayment } from '../payments/payment-rows';
import type { PaymentRow } from '../payments/tables';
import { emitPaymentUpdated } from './update-collection';
import type { CollectionRow } from './tables';

/** A counter link may be shared and paid later; a payer on the public page pays at once. */
const EXPIRY_MINUTES: Record<Collection['source'], number> = {
  counter: DAY_MINUTES,
  public_page: 30,
};

const DEFAULT_PAYER_NAME = 'Walk-in customer';

type NewCollection = Pick<CollectionRow, 'id' | 'branchId' | 'source' | 'note' | 'requestedBy'> &
  Pick<PaymentRow, 'amountKobo' | 'payerName' | 'payerEmail'>;

export function assertTakesPayments(branch: { archived: boolean }): void {
  if (branch.archived)
    throw collectionRefusal(
      'branch_not_trading',
      'This branch has closed and no longer takes payments.',
    );
}

/** Returns the payment's reference. Repeating `request.id` returns the first reference. */
export async function createCollection(tx: Tx, request: NewCollection): Promise<string> {
  const { id, branchId, source, note, requestedBy, amountKobo, payerEmail } = request;
  await lockRequestId(tx, id);
  const existing = await tx.db
    .selectFrom('collections')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing) {
    if (existing.branchId !== branchId) throw idTaken();
    return existing.paymentRef;
  }

  const branch = await holdBranch(tx, branchId);
  assertTakesPayments(branch);
  const payerName = request.payerName || DEFAULT_PAYER_NAME;
  const paymentRef = requestPayment(
    tx,
    {
      purpose: 'qr',
      subjectId: id,
      businessId: branch.businessId,
      branchId,
      payerName,
      payerEmail,
      amountKobo,
    },
    EXPIRY_MINUTES[source],
  );
  const listedAt = source === 'counter' ? tx.now : null;
  const collection = { id, branchId, paymentRef, source, note, requestedBy, listedAt };
  await tx.db.insertInto('collections').values(collection).execute();
  emitPaymentUpdated(tx, collection);
  return paymentRef;
}

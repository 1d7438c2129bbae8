import { formatNaira } from '@rumfa/contract/core/money';

import { holdBranch } from '../businesses/change-branch';
import { notify } from '../notifications/notify';
import type { Payable } from '../payments/payable';
import { closePayment } from '../payments/payment-rows';
import { recordCharge } from '../payments/record-charge';
import { refundPayment } from '../payments/refund-payment';
import { startClearing } from '../payments/sale';
import { lockCollection } from './queries';
import { emitPaymentUpdated, updateCollection } from './update-collection';

export const collectionPayable: Payable = {
  // A charge that arrives after expiry is kept, because a collection reserves no stock or slot.
  async receive(tx, payment, charge) {
    const { reference, businessId, branchId, subjectId: collectionId } = payment;
    const branch = await holdBranch(tx, branchId);
    const collection = await lockCollection(tx, { branchId, collectionId });
    if (!(await recordCharge(tx, payment, charge))) return;
    await updateCollection(tx, collection, { listedAt: tx.now });

    if (branch.archived) {
      await refundPayment(tx, reference, { reason: 'Paid after the branch had closed down' });
    } else if (collection.cancelled) {
      await refundPayment(tx, reference, { reason: 'Paid after the request was cancelled' });
    } else {
      startClearing(tx, reference);
      // The amount comes first, so that a payer's name cannot pass for it in a truncated alert.
      const title = `${formatNaira(payment.amountKobo)} received from ${payment.payerName}`;
      notify(tx, { type: 'payment', businessId, branchId, targetId: collectionId, title });
    }
  },

  async expire(tx, { reference, branchId, subjectId: collectionId }) {
    const collection = await lockCollection(tx, { branchId, collectionId });
    if (await closePayment(tx, reference)) emitPaymentUpdated(tx, collection);
  },
};

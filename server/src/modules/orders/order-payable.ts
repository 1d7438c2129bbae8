import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { orderNew, orderUpdated } from '@rumfa/contract/orders/events';
import { ACCEPT_WINDOW_MINUTES } from '@rumfa/contract/orders/schemas';

import { holdBranch } from '../businesses/change-branch';
import { notify } from '../notifications/notify';
import type { Payable } from '../payments/payable';
import { recordCharge } from '../payments/record-charge';
import { refundPayment } from '../payments/refund-payment';
import { changeOrder } from './change-order';
import { endWithRefund } from './end-order';
import { ESCALATION_DELAY_MINUTES } from './escalate-order';
import { lockOrder } from './queries';

export const orderPayable: Payable = {
  async receive(tx, payment, charge) {
    // Each starts with a precompiled query, so the locks are taken in this order.
    const [branch, unpaid, isRecorded] = await Promise.all([
      holdBranch(tx, payment.branchId),
      lockOrder(tx, { orderId: payment.subjectId }),
      recordCharge(tx, payment, charge),
    ]);
    if (!isRecorded) return;

    if (unpaid.status !== 'new') {
      await refundPayment(tx, payment.reference, { reason: 'Paid after the order had ended' });
      await changeOrder(
        tx,
        unpaid,
        { paid: true },
        { what: 'Paid too late, and refunded', by: null },
      );
      return;
    }
    const acceptBy = addMinutes(tx.now, ACCEPT_WINDOW_MINUTES);
    const isBranchClosed = branch.status === 'closed';
    const order = await changeOrder(
      tx,
      unpaid,
      { paid: true, acceptBy, escalateAt: addMinutes(tx.now, ESCALATION_DELAY_MINUTES) },
      { what: 'Paid', by: null },
      isBranchClosed ? orderUpdated : orderNew,
    );
    if (isBranchClosed) {
      await endWithRefund(tx, order, 'withdraw', {
        reason: 'The branch closed before the payment came',
        by: null,
      });
      return;
    }
    notify(tx, {
      type: 'order',
      businessId: order.businessId,
      branchId: order.branchId,
      targetId: order.id,
      title: `New order #${order.number} from ${order.customerName}: ${formatNaira(order.totalKobo)} paid`,
    });
  },

  async expire(tx, payment) {
    const order = await lockOrder(tx, { orderId: payment.subjectId });
    if (order.paid || order.status !== 'new') return;
    await endWithRefund(tx, order, 'withdraw', { reason: 'Not paid in time', by: null });
  },
};

import { idTaken, notFound } from '@rumfa/contract/core/refusal';
import { paymentRefusal } from '@rumfa/contract/payments/schemas';
import type { RefundFields } from '@rumfa/contract/refunds/schemas';

import { lockRequestId } from '../../platform/locks';
import type { Tx } from '../../platform/runtime';
import { lockPayment } from '../payments/payment-rows';
import { refundPayment } from '../payments/refund-payment';
import { lockRefund } from '../payments/refund-rows';
import { isSaleFinished, type PaymentKey, readRefund, type RefundDetail } from './queries';

export async function refundSale(
  tx: Tx,
  { branchId, paymentRef }: PaymentKey,
  { id, ...fields }: RefundFields & { id: string },
  requestedBy: string,
): Promise<RefundDetail> {
  const refundRef = `refund-${id}`;
  await lockRequestId(tx, id);
  const payment = await lockPayment(tx, paymentRef);
  if (payment.branchId !== branchId) throw notFound('payment');

  const existingRefund = await lockRefund(tx, refundRef);
  if (existingRefund) {
    if (existingRefund.paymentRef !== paymentRef) throw idTaken();
    return readRefund(tx, refundRef);
  }

  if (!isSaleFinished(payment)) {
    throw paymentRefusal(
      'sale_not_finished',
      'This sale is not finished yet. Cancel it to refund the customer.',
    );
  }
  await refundPayment(tx, paymentRef, { ...fields, refundRef, requestedBy });
  return readRefund(tx, refundRef);
}

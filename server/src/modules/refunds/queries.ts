import { instant, text } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import type { refundSchema } from '@rumfa/contract/refunds/schemas';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import type { Tables } from '../../platform/database';
import { paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import { readPayment } from '../payments/payment-rows';
import type { PaymentRow } from '../payments/tables';

export type RefundDetail = z.output<typeof refundSchema>;

export interface PaymentKey {
  branchId: string;
  paymentRef: string;
}

/** Clearing starts when a sale is finished: on completion, no-show, late cancellation or a QR payment. */
export function isSaleFinished(payment: PaymentRow): boolean {
  return payment.clearsAt !== null;
}

function selectRefunds({
  db,
}: Reader): SelectQueryBuilder<Tables, 'refunds' | 'payments', RefundDetail> {
  return db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.reference', 'refunds.paymentRef')
    .selectAll('refunds')
    .select((eb) => [
      'refunds.reference as id',
      'payments.purpose',
      'payments.subjectId',
      'payments.payerName',
      eb
        .selectFrom('orders')
        .select('orders.number')
        .whereRef('orders.id', '=', 'payments.subjectId')
        .as('orderNumber'),
      eb
        .selectFrom('users')
        .select('users.name')
        .whereRef('users.id', '=', 'refunds.requestedBy')
        .as('requestedByName'),
    ]);
}

export function readRefund(reader: Reader, reference: string): Promise<RefundDetail> {
  return selectRefunds(reader).where('refunds.reference', '=', reference).executeTakeFirstOrThrow();
}

export function listRefunds(
  reader: Reader,
  branchId: string,
  query: PageQuery,
): Promise<Paged<RefundDetail>> {
  return paginate(selectRefunds(reader).where('refunds.branchId', '=', branchId), query, {
    by: {
      'refunds.stuck': z.boolean(),
      'refunds.createdAt': instant,
      'refunds.reference': text(200),
    },
    direction: 'desc',
  });
}

export async function readPaymentRefunds(
  reader: Reader,
  { branchId, paymentRef }: PaymentKey,
): Promise<{ refundableKobo: number; refunds: RefundDetail[] }> {
  const payment = await readPayment(reader, paymentRef);
  if (payment.branchId !== branchId) throw notFound('payment');
  const refunds = await selectRefunds(reader)
    .where('refunds.paymentRef', '=', paymentRef)
    .orderBy('refunds.createdAt')
    .execute();
  return {
    refundableKobo: isSaleFinished(payment) ? payment.amountKobo - payment.refundedKobo : 0,
    refunds,
  };
}

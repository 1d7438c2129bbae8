import { MIN_CHARGE_KOBO } from '@rumfa/contract/payments/schemas';
import type { FastifyInstance } from 'fastify';

import { describeCharge, type HeldRefund, type PaystackAccount } from './account';
import { type ListQuery, paginateRecords, sendRefusal, succeed } from './answers';

interface Initialize {
  Body: { reference: string; amount: number; email?: string; callback_url?: string };
}

interface CreateRefund {
  Body: { transaction: string; amount?: number; reference?: string };
}

interface ListRefunds {
  Querystring: ListQuery & { reference?: string; transaction?: string };
}

export function serveCharges(api: FastifyInstance, account: PaystackAccount): void {
  api.post<Initialize>('/transaction/initialize', ({ body }, reply) => {
    const { reference, amount, email, callback_url } = body;
    if (!email?.includes('@')) return sendRefusal(reply, 400, 'Invalid Email Address Passed');
    if (amount < MIN_CHARGE_KOBO) return sendRefusal(reply, 400, 'Invalid Amount Sent');
    if (account.records.charges[reference])
      return sendRefusal(reply, 400, 'Duplicate Transaction Reference');
    account.records.charges[reference] = {
      id: account.nextId(),
      reference,
      status: 'abandoned',
      currency: 'NGN',
      amount,
      requested_amount: amount,
      callback_url,
      createdAt: account.getTimestamp(),
    };
    return succeed({
      reference,
      authorization_url: `${api.listeningOrigin}/checkout/${reference}`,
    });
  });

  api.get<{ Params: { reference: string } }>(
    '/transaction/verify/:reference',
    ({ params }, reply) => {
      const charge = account.records.charges[params.reference];
      return charge
        ? succeed(describeCharge(charge))
        : sendRefusal(reply, 400, 'Transaction reference not found');
    },
  );

  api.post<CreateRefund>('/refund', ({ body }, reply) => {
    const { charges, refunds } = account.records;
    const charge =
      charges[body.transaction] ??
      Object.values(charges).find(({ id }) => String(id) === body.transaction);
    if (charge?.status !== 'success') return sendRefusal(reply, 404, 'Transaction not found');
    const left = refunds
      .filter((refund) => refund.transaction === charge.id && refund.status !== 'failed')
      .reduce((rest, refund) => rest - refund.amount, charge.amount);
    const { amount = left } = body;
    if (left === 0) return sendRefusal(reply, 400, 'Transaction has been fully reversed');
    if (amount > left)
      return sendRefusal(
        reply,
        400,
        'Total refund amount cannot be greater than the transaction amount',
      );
    const refund: HeldRefund = {
      id: account.nextId(),
      reference: account.keepsRefundReferences ? body.reference : undefined,
      transaction: charge.id,
      transaction_reference: charge.reference,
      amount,
      status: 'pending',
      createdAt: account.getTimestamp(),
    };
    refunds.push(refund);
    return succeed({ ...refund, transaction: describeCharge(charge) });
  });

  api.get<ListRefunds>('/refund', ({ query }) => {
    let { refunds } = account.records;
    if (query.transaction && account.filtersRefundsByCharge)
      refunds = refunds.filter((refund) => String(refund.transaction) === query.transaction);
    if (query.reference && account.keepsRefundReferences)
      refunds = refunds.filter((refund) => refund.reference === query.reference);
    return paginateRecords(refunds, query);
  });

  api.get<{ Params: { id: string } }>('/refund/:id', ({ params }, reply) => {
    const refund = account.records.refunds.find(({ id }) => String(id) === params.id);
    return refund ? succeed(refund) : sendRefusal(reply, 404, 'Refund not found');
  });
}

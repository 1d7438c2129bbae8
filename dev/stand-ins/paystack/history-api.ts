import type { FastifyInstance } from 'fastify';

import { describeCharge, type PaystackAccount, serializeTransfer } from './account';
import { type ListQuery, paginateRecords, sendRefusal, succeed } from './answers';

interface ListRoute {
  Querystring: ListQuery;
}

interface DetailRoute {
  Params: { id: string };
}

/** The lists and look-ups that only reconciliation uses. */
export function serveHistory(api: FastifyInstance, account: PaystackAccount): void {
  api.get<ListRoute>('/transaction', ({ query }) =>
    paginateRecords(Object.values(account.records.charges), query, describeCharge),
  );
  api.get<DetailRoute>('/transaction/:id', ({ params }, reply) => {
    const charge = Object.values(account.records.charges).find(
      ({ id }) => String(id) === params.id,
    );
    return charge
      ? succeed(describeCharge(charge))
      : sendRefusal(reply, 404, 'Transaction not found');
  });

  api.get<ListRoute>('/dispute', ({ query }) =>
    paginateRecords(account.records.disputes, query, (dispute) =>
      account.serializeDispute(dispute),
    ),
  );
  api.get<DetailRoute>('/dispute/:id', ({ params }, reply) => {
    const dispute = account.records.disputes.find(({ id }) => String(id) === params.id);
    return dispute
      ? succeed(account.serializeDispute(dispute))
      : sendRefusal(reply, 404, 'Dispute not found');
  });

  api.get<ListRoute>('/transfer', ({ query }) =>
    paginateRecords(account.records.transfers, query, serializeTransfer),
  );
}

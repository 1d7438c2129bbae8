import { MIN_TRANSFER_KOBO } from '@rumfa/contract/payouts/schemas';
import type { FastifyInstance } from 'fastify';

import { type PaystackAccount, serializeTransfer, type TransferRecord } from './account';
import { sendRefusal, succeed } from './answers';
import { findAccountName } from './bank-api';

interface CreateRecipient {
  Body: { type: string; name: string; account_number: string; bank_code: string };
}

interface CreateTransfer {
  Body: { source: string; amount: number; recipient: string; reference: string; reason?: string };
}

export function serveTransfers(api: FastifyInstance, account: PaystackAccount): void {
  api.post<CreateRecipient>('/transferrecipient', ({ body }, reply) => {
    const { type, name, account_number, bank_code } = body;
    if (type !== 'nuban' || !findAccountName(bank_code, account_number))
      return sendRefusal(reply, 400, 'Cannot resolve account');
    const { recipients } = account.records;
    const existingRecipient = recipients.find(
      (recipient) =>
        recipient.bank_code === bank_code && recipient.account_number === account_number,
    );
    if (existingRecipient) return succeed(existingRecipient);

    const id = account.nextId();
    const recipient = { id, recipient_code: `RCP_${id}`, name, bank_code, account_number };
    recipients.push(recipient);
    return reply.status(201).send(succeed(recipient));
  });

  api.post<CreateTransfer>('/transfer', ({ body }, reply) => {
    const { source, amount, reference, reason } = body;
    const recipient = account.records.recipients.find(
      ({ recipient_code }) => recipient_code === body.recipient,
    );
    if (source !== 'balance') return sendRefusal(reply, 400, 'Invalid transfer source');
    if (!recipient) return sendRefusal(reply, 400, 'Recipient specified is invalid');
    if (amount < MIN_TRANSFER_KOBO)
      return sendRefusal(reply, 400, 'The minimum amount you may send is NGN 100.00');
    if (account.hasLowBalance)
      return sendRefusal(reply, 400, 'Your balance is not enough to fulfil this request', {
        type: 'api_error',
        code: 'insufficient_balance',
      });
    if (account.findTransfer(reference))
      return sendRefusal(reply, 400, 'Duplicate Transfer Reference');

    const transfer: TransferRecord = {
      id: account.nextId(),
      reference,
      amount,
      reason,
      recipient,
      status: 'pending',
      createdAt: account.getTimestamp(),
    };
    account.records.transfers.push(transfer);
    // `recipient` is a number here, and an object in a verification or an event.
    return succeed({ ...serializeTransfer(transfer), recipient: recipient.id });
  });

  api.get<{ Params: { reference: string } }>('/transfer/verify/:reference', ({ params }, reply) => {
    const transfer = account.findTransfer(params.reference);
    return transfer
      ? succeed(serializeTransfer(transfer))
      : sendRefusal(reply, 404, 'Transfer not found');
  });
}

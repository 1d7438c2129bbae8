import { z } from 'zod';

import type { Transfer, TransferGateway } from '../../ports/paystack';
import { nullWhenRefused, type PaystackClient } from './client';

const FAILED_STATUSES = ['failed', 'reversed', 'abandoned', 'blocked', 'rejected'];

function outcomeOf(status: string): Transfer['outcome'] {
  if (status === 'success') return 'paid';
  return FAILED_STATUSES.includes(status) ? 'failed' : 'under_way';
}

const transferSchema = z
  .object({ status: z.string(), amount: z.coerce.number() })
  .transform(({ status, amount }): Transfer => ({
    outcome: outcomeOf(status),
    providerStatus: status,
    amountKobo: amount,
  }));

const bankSchema = z.object({
  code: z.string(),
  name: z.string(),
  active: z.boolean().nullish(),
  is_deleted: z.boolean().nullish(),
  supports_transfer: z.boolean().nullish(),
});

export function createTransferGateway(paystack: PaystackClient): TransferGateway {
  return {
    async listBanks() {
      const namesByCode = new Map<string, string>();
      const search = new URLSearchParams({
        country: 'nigeria',
        use_cursor: 'true',
        perPage: '100',
      });
      for (;;) {
        const { data, meta } = await paystack(`/bank?${search}`);
        for (const bank of z.array(bankSchema).parse(data)) {
          const usable =
            bank.active !== false && !bank.is_deleted && bank.supports_transfer !== false;
          if (usable && !namesByCode.has(bank.code)) namesByCode.set(bank.code, bank.name);
        }
        if (!meta.next) return Array.from(namesByCode, ([code, name]) => ({ code, name }));
        search.set('next', meta.next);
      }
    },
    async resolveAccount({ bankCode, accountNumber }) {
      const search = new URLSearchParams({ account_number: accountNumber, bank_code: bankCode });
      const found = await paystack(`/bank/resolve?${search}`).catch(nullWhenRefused(/^(400|422)/));
      return found && z.object({ account_name: z.string() }).parse(found.data).account_name;
    },
    async saveRecipient({ bankCode, accountNumber, accountName }) {
      const { data } = await paystack('/transferrecipient', {
        type: 'nuban',
        currency: 'NGN',
        name: accountName,
        account_number: accountNumber,
        bank_code: bankCode,
      });
      return z.object({ recipient_code: z.string() }).parse(data).recipient_code;
    },
    async send({ reference, recipientCode, amountKobo }) {
      const { data } = await paystack('/transfer', {
        source: 'balance',
        reason: 'Rumfa payout',
        reference,
        recipient: recipientCode,
        amount: amountKobo,
      });
      return transferSchema.parse(data);
    },
    async findTransfer(reference) {
      const found = await paystack(`/transfer/verify/${encodeURIComponent(reference)}`).catch(
        nullWhenRefused(/^404/),
      );
      return found && transferSchema.parse(found.data);
    },
  };
}

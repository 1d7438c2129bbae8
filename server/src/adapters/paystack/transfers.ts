import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import type { Bank } from '@rumfa/contract/payouts/schemas';
import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { TransferGateway, TransferStatus } from '../../ports/paystack';
import { ProviderRefusal } from '../../ports/provider-fault';
import { nullWhenRefused, type PaystackClient } from './client';

const BANK_CACHE_TTL_MS = 60 * MINUTE_MS;

/** Any other status, such as `otp` or `received`, is still pending. */
const FINAL_STATUSES: Record<string, TransferStatus> = {
  success: 'paid',
  failed: 'failed',
  reversed: 'reversed',
  abandoned: 'declined',
  blocked: 'declined',
  rejected: 'declined',
};

/** Parses a transfer in an API response or in a `transfer.*` event. */
export function parseTransferStatus(data: unknown): TransferStatus {
  const { status } = z.object({ status: z.string() }).parse(data);
  return FINAL_STATUSES[status] ?? 'pending';
}

const bankSchema = z.object({
  code: z.string(),
  name: z.string(),
  active: z.boolean().nullish(),
  is_deleted: z.boolean().nullish(),
  supports_transfer: z.boolean().nullish(),
});

async function fetchBanks(paystack: PaystackClient): Promise<Bank[]> {
  const banks: Bank[] = [];
  let cursor: string | null | undefined;
  do {
    const search = new URLSearchParams({
      country: 'nigeria',
      use_cursor: 'true',
      perPage: '100',
      ...(cursor && { next: cursor }),
    });
    const { data, meta } = await paystack(`/bank?${search}`);
    const page = z.array(bankSchema).parse(data);
    banks.push(
      ...page.filter(
        (bank) => bank.active !== false && !bank.is_deleted && bank.supports_transfer !== false,
      ),
    );
    cursor = meta.next;
  } while (cursor);
  const uniqueBanks = uniqBy(banks, ({ code }) => code);
  return sortBy(uniqueBanks, [({ name }) => name.toLowerCase()]);
}

export function createTransferGateway(paystack: PaystackClient): TransferGateway {
  let bankCache = { banks: [] as Bank[], expiresAtMs: 0 };

  async function findTransferStatus(reference: string): Promise<TransferStatus | null> {
    const response = await paystack(`/transfer/verify/${encodeURIComponent(reference)}`).catch(
      nullWhenRefused(/^404|not found/i),
    );
    return response && parseTransferStatus(response.data);
  }

  return {
    findTransferStatus,
    async listBanks() {
      if (Date.now() >= bankCache.expiresAtMs) {
        bankCache = {
          banks: await fetchBanks(paystack),
          expiresAtMs: Date.now() + BANK_CACHE_TTL_MS,
        };
      }
      return bankCache.banks;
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
    async sendTransfer({ reference, recipientCode, amountKobo }) {
      try {
        const { data } = await paystack('/transfer', {
          source: 'balance',
          reason: 'Rumfa payout',
          reference,
          recipient: recipientCode,
          amount: amountKobo,
        });
        return parseTransferStatus(data);
      } catch (error) {
        if (!(error instanceof ProviderRefusal)) throw error;
        // The cause of a refusal may be an earlier request with this reference that arrived late.
        const existingStatus = await findTransferStatus(reference);
        if (existingStatus) return existingStatus;
        // A duplicate that cannot be verified yet exists nonetheless, so its result is unknown.
        if (/duplicate|reference/i.test(error.detail)) throw error;
        return 'declined';
      }
    },
  };
}

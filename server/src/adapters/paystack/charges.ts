import { z } from 'zod';

import type { Charge, ChargeGateway, ProviderRefund } from '../../ports/paystack';
import { nullWhenRefused, type PaystackClient, paystackId } from './client';

const transactionSchema = z.object({
  id: paystackId,
  status: z.string(),
  reference: z.string(),
  currency: z.string(),
  amount: z.coerce.number().int(),
  requested_amount: z.coerce.number().int().nullish(),
});

export function parseTransaction(data: unknown): { status: string; charge: Charge } {
  const { id, status, reference, currency, amount, requested_amount } =
    transactionSchema.parse(data);
  const amountKobo = Math.min(amount, requested_amount || amount);
  return { status, charge: { id, reference, currency, amountKobo } };
}

/** Reads a verified transaction or a `charge.success` event. Null unless money was taken. */
export function readCharge(data: unknown): Charge | null {
  const { status, charge } = parseTransaction(data);
  return status === 'success' ? charge : null;
}

const REFUND_STATUSES: Record<string, ProviderRefund['status']> = {
  processed: 'processed',
  failed: 'failed',
  'needs-attention': 'needs_attention',
};

const refundSchema = z.object({
  id: paystackId,
  reference: z.string().nullish(),
  transaction: z.union([paystackId, z.object({ id: paystackId }).transform(({ id }) => id)]),
  amount: z.coerce.number(),
  status: z.string(),
});

export function parseRefund(data: unknown): ProviderRefund {
  const { id, reference, transaction, amount, status } = refundSchema.parse(data);
  return {
    id,
    reference: reference ?? null,
    chargeId: transaction,
    amountKobo: amount,
    status: REFUND_STATUSES[status] ?? 'processing',
  };
}

export function createChargeGateway(paystack: PaystackClient): ChargeGateway {
  async function listRefunds(filter: Record<string, string>): Promise<ProviderRefund[]> {
    const { data } = await paystack(`/refund?${new URLSearchParams(filter)}`);
    return z.array(z.unknown()).parse(data).map(parseRefund);
  }

  return {
    async openCheckout({ reference, amountKobo, email, callbackUrl }) {
      const opened = await paystack('/transaction/initialize', {
        reference,
        email,
        amount: amountKobo,
        currency: 'NGN',
        callback_url: callbackUrl,
      }).catch(nullWhenRefused(/duplicate/i));
      return (
        opened && z.object({ authorization_url: z.url() }).parse(opened.data).authorization_url
      );
    },
    async findCharge(reference) {
      const found = await paystack(`/transaction/verify/${encodeURIComponent(reference)}`).catch(
        nullWhenRefused(/^40[04]/),
      );
      return found && readCharge(found.data);
    },
    async refund({ chargeId, amountKobo, reference }) {
      const sent = await paystack('/refund', {
        transaction: chargeId,
        amount: amountKobo,
        reference,
      });
      return parseRefund(sent.data);
    },
    async readRefund(id) {
      return parseRefund((await paystack(`/refund/${encodeURIComponent(id)}`)).data);
    },
    async findRefunds({ reference, chargeId }) {
      const [referenceResults, chargeResults] = await Promise.all([
        listRefunds({ reference }),
        listRefunds({ transaction: chargeId }),
      ]);
      // Neither filter is in Paystack's OpenAPI file, and an ignored filter returns every refund.
      return [
        ...referenceResults.filter((refund) => refund.reference === reference),
        ...chargeResults.filter((refund) => refund.chargeId === chargeId),
      ];
    },
  };
}

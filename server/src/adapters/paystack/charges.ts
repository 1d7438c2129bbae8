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

/** Reads a verified transaction or a `charge.success` event. Null unless money was taken. */
export function readCharge(data: unknown): Charge | null {
  const { id, status, reference, currency, amount, requested_amount } =
    transactionSchema.parse(data);
  if (status !== 'success') return null;
  return { id, reference, currency, amountKobo: Math.min(amount, requested_amount || amount) };
}

const REFUND_STATUSES: Record<string, ProviderRefund['status']> = {
  processed: 'processed',
  failed: 'failed',
  'needs-attention': 'needs_attention',
};

const refundSchema = z
  .object({
    id: paystackId,
    reference: z.string().nullish(),
    amount: z.coerce.number(),
    status: z.string(),
  })
  .transform((refund): ProviderRefund => ({
    id: refund.id,
    reference: refund.reference ?? null,
    amountKobo: refund.amount,
    status: REFUND_STATUSES[refund.status] ?? 'processing',
  }));

export function createChargeGateway(paystack: PaystackClient): ChargeGateway {
  async function listRefunds(filter: Record<string, string>): Promise<ProviderRefund[]> {
    const { data } = await paystack(`/refund?${new URLSearchParams(filter)}`);
    return z.array(refundSchema).parse(data);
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
      return refundSchema.parse(sent.data);
    },
    async readRefund(id) {
      return refundSchema.parse((await paystack(`/refund/${encodeURIComponent(id)}`)).data);
    },
    async findRefunds({ reference, chargeId }) {
      const [named, ofCharge] = await Promise.all([
        listRefunds({ reference }),
        listRefunds({ transaction: chargeId }),
      ]);
      // A server that ignores the newer `reference` filter would answer with everyone's refunds.
      return [...named.filter((refund) => refund.reference === reference), ...ofCharge];
    },
  };
}

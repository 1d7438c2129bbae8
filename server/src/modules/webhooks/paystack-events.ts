import { text } from '@rumfa/contract/core/fields';
import { z } from 'zod';

import { readCharge } from '../../adapters/paystack/charges';
import { parseLostDispute } from '../../adapters/paystack/disputes';
import { parseTransferStatus } from '../../adapters/paystack/transfers';
import { type Runtime, transact } from '../../platform/runtime';
import { findPaymentByCharge } from '../payments/payment-rows';
import { recordLostDispute } from '../payments/record-lost-dispute';
import { checkRefundsNow } from '../payments/send-refund';
import { settlePayout } from '../payouts/settle-payout';
import { settleCharge, verifyPayment } from './settle-payment';

const eventSchema = z.object({ event: z.string(), data: z.unknown() });

// These check the fields that reach the database.
const identifierSchema = text(200);
const chargeSchema = z.object({
  id: identifierSchema,
  reference: identifierSchema,
  amountKobo: z.int().positive(),
});
const disputeSchema = z.object({ id: identifierSchema, chargeRef: identifierSchema });
const refundEventSchema = z.object({ transaction_reference: identifierSchema });
const transferEventSchema = z.object({ reference: identifierSchema });

async function handleChargeEvent(runtime: Runtime, data: unknown): Promise<void> {
  const charge = readCharge(data);
  if (!charge) return;
  chargeSchema.parse(charge);
  await settleCharge(runtime, charge);
}

async function handleRefundEvent(runtime: Runtime, data: unknown): Promise<void> {
  const { transaction_reference: chargeRef } = refundEventSchema.parse(data);
  const payment = await findPaymentByCharge(runtime, chargeRef);
  if (payment) await transact(runtime, (tx) => checkRefundsNow(tx, payment.reference));
}

async function handleTransferEvent(runtime: Runtime, data: unknown): Promise<void> {
  const { reference } = transferEventSchema.parse(data);
  const transferStatus = parseTransferStatus(data);
  await transact(runtime, (tx) => settlePayout(tx, reference, transferStatus));
}

async function handleDisputeEvent(runtime: Runtime, data: unknown): Promise<void> {
  const dispute = parseLostDispute(data);
  if (!dispute) return;
  disputeSchema.parse(dispute);
  const payment = await findPaymentByCharge(runtime, dispute.chargeRef);
  if (!payment) return;
  // Events arrive in any order, so the charge itself may not be recorded yet.
  await verifyPayment(runtime, payment.reference);
  await transact(runtime, (tx) => recordLostDispute(tx, payment.reference, dispute));
}

/** Acts on a signed event. Unknown events and references are ignored, as Paystack expects. */
export async function handlePaystackEvent(runtime: Runtime, body: unknown): Promise<void> {
  const { event, data } = eventSchema.parse(body);
  if (event === 'charge.success') await handleChargeEvent(runtime, data);
  else if (event === 'charge.dispute.resolve') await handleDisputeEvent(runtime, data);
  else if (event.startsWith('refund.')) await handleRefundEvent(runtime, data);
  else if (event.startsWith('transfer.')) await handleTransferEvent(runtime, data);
}

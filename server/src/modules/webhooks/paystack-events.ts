import { z } from 'zod';

import { readCharge } from '../../adapters/paystack/charges';
import { type Runtime, transact } from '../../platform/runtime';
import { findPaymentByCharge } from '../payments/payment-rows';
import { checkRefundsNow } from '../payments/send-refund';
import { settleCharge } from './settle-payment';

const eventSchema = z.object({ event: z.string(), data: z.unknown() });
const refundEventSchema = z.object({ transaction_reference: z.string() });

/** Acts on a signed event. Unknown events and references are ignored, as Paystack expects. */
export async function handlePaystackEvent(runtime: Runtime, body: unknown): Promise<void> {
  const { event, data } = eventSchema.parse(body);
  if (event === 'charge.success') {
    const charge = readCharge(data);
    if (charge) await settleCharge(runtime, charge);
  } else if (event.startsWith('refund.')) {
    const payment = await findPaymentByCharge(
      runtime,
      refundEventSchema.parse(data).transaction_reference,
    );
    if (payment) await transact(runtime, (tx) => checkRefundsNow(tx, payment.reference));
  }
}

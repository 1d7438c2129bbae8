import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { paymentRefusal } from '@rumfa/contract/payments/schemas';

import type { Runtime } from '../../platform/runtime';
import { ProviderFault } from '../../ports/provider-fault';
import { newReference, readPayment } from './payment-rows';

const MOST_TRIES = 3;

/** Paystack insists on an e-mail address, so a payer without one borrows the operator's domain. */
function addressForPayer({ settings }: Runtime, reference: string): string {
  return `${reference}@${/@([\w.-]+)/.exec(settings.MAIL_FROM)?.[1]}`;
}

/** The payment's Paystack checkout link, made on first request. */
export async function openCheckout(
  runtime: Runtime,
  reference: string,
  callbackUrl?: string,
): Promise<string> {
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    const payment = await readPayment(runtime, reference);
    if (payment.status !== 'awaiting') {
      const state = payment.status === 'paid' ? 'has already been made' : 'is no longer wanted';
      throw paymentRefusal('payment_closed', `This payment ${state}.`);
    }
    if (payment.checkoutUrl) return payment.checkoutUrl;

    const checkoutUrl = await runtime.ports.charges.openCheckout({
      reference: payment.chargeRef,
      amountKobo: payment.amountKobo,
      email: payment.payerEmail ?? addressForPayer(runtime, reference),
      callbackUrl,
    });
    // A used reference means that an earlier answer was lost. No one saw that link, so start anew.
    const changes = checkoutUrl
      ? { checkoutUrl, checkAt: addMinutes(runtime.now(), 1) }
      : { chargeRef: newReference(payment.purpose) };
    const { numUpdatedRows } = await runtime.db
      .updateTable('payments')
      .set(changes)
      .where('chargeRef', '=', payment.chargeRef)
      .where('checkoutUrl', 'is', null)
      .where('status', '=', 'awaiting')
      .executeTakeFirst();
    if (checkoutUrl && numUpdatedRows > 0) return checkoutUrl;
  }
  throw new ProviderFault('Paystack', 'every checkout reference was refused');
}

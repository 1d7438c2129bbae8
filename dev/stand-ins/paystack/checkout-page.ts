import { formatNaira } from '@rumfa/contract/core/money';
import type { FastifyInstance } from 'fastify';

import type { HeldCharge, PaystackAccount } from './account';

function page(charge: HeldCharge): string {
  const amount = formatNaira(charge.amount);
  const action =
    charge.status === 'success'
      ? `<p>${amount} paid. You can close this page.</p>`
      : `<form method="post"><button style="font: inherit; padding: 14px 28px">Pay ${amount}</button></form>`;
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
    <title>Checkout stand-in</title>
    <body style="font: 18px system-ui; text-align: center; margin: 20vh 24px">
    <h1>Checkout stand-in</h1><p>This page plays Paystack. No money moves.</p>${action}`;
}

export function serveCheckout(http: FastifyInstance, account: PaystackAccount): void {
  http.route<{ Params: { reference: string } }>({
    method: ['GET', 'POST'],
    url: '/checkout/:reference',
    async handler({ method, params }, reply) {
      const charge = account.records.charges[params.reference];
      if (!charge) return reply.callNotFound();
      if (method === 'POST') {
        await account.pay(charge.reference);
        if (charge.callback_url) {
          const callback = new URL(charge.callback_url);
          for (const key of ['trxref', 'reference'])
            callback.searchParams.set(key, charge.reference);
          return reply.redirect(callback.href, 303);
        }
      }
      return reply.type('text/html; charset=utf-8').send(page(charge));
    },
  });
}

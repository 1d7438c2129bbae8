import { parsePaystackJson } from '../../adapters/paystack/client';
import { isSignedByPaystack } from '../../adapters/paystack/signature';
import type { Module } from '../../platform/module';
import { webhookRoute } from '../../platform/webhook-route';
import { handlePaystackEvent } from './paystack-events';
import { verifyPaymentJob } from './settle-payment';

export const webhooks: Module = {
  routes: [
    webhookRoute('/webhooks/paystack', {
      isSigned: (request, runtime) => isSignedByPaystack(request, runtime.settings, runtime.now()),
      handle: async ({ body }, runtime) =>
        handlePaystackEvent(runtime, parsePaystackJson(body.toString())),
    }),
  ],
  jobs: [verifyPaymentJob],
};

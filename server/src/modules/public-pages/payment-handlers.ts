import { payFormSchema } from '@rumfa/contract/collections/schemas';
import { getReceiptPath } from '@rumfa/contract/public-pages/paths';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getIpKey, type RateLimit } from '../../platform/rate-limit';
import { type Runtime, transact } from '../../platform/runtime';
import { sendPage } from '../../platform/web-pages';
import { ProviderFault } from '../../ports/provider-fault';
import { readBranch } from '../businesses/queries';
import { assertTakesPayments, createCollection } from '../collections/create-collection';
import { openCheckout } from '../payments/open-checkout';
import { readPayment } from '../payments/payment-rows';
import { verifyPayment } from '../webhooks/settle-payment';
import { renderBranchPage } from './branch-page';
import { parsePathParams, paymentParams } from './path-params';
import { deriveCollectionId, readTypedValues } from './pay-form';
import { renderReceiptPage } from './receipt-page';
import { readStorefront, resolveStorefront } from './storefront';

/** For requests that call Paystack, whose quota all merchants share. Per IP address and branch. */
const PAYSTACK_CALL_LIMIT: RateLimit = { name: 'public-payment', times: 30, perMinutes: 5 };

function limitPaystackCalls(
  { limiter }: Runtime,
  { ip }: FastifyRequest,
  branchId: string,
): Promise<void> {
  return limiter.spend(PAYSTACK_CALL_LIMIT, `${getIpKey(ip)} ${branchId}`);
}

async function sendReceipt(
  runtime: Runtime,
  reply: FastifyReply,
  reference: string,
  options = { isPaystackReachable: true },
): Promise<FastifyReply> {
  const payment = await readPayment(runtime, reference);
  const storefront = await readStorefront(runtime, payment.branchId);
  return sendPage(
    reply.header('x-robots-tag', 'noindex'),
    renderReceiptPage(storefront, payment, options),
  );
}

/** Responds to a `ProviderFault` with a page that offers a retry. Rethrows any other `error`. */
function sendOutagePage(
  runtime: Runtime,
  reply: FastifyReply,
  reference: string,
  error: unknown,
): Promise<FastifyReply> {
  if (!(error instanceof ProviderFault)) throw error;
  reply.log.warn(error.message);
  return sendReceipt(runtime, reply.status(503), reference, { isPaystackReachable: false });
}

async function redirectToCheckout(
  runtime: Runtime,
  reply: FastifyReply,
  reference: string,
): Promise<FastifyReply> {
  const receiptUrl = runtime.settings.PUBLIC_URL + getReceiptPath(reference);
  const { status, branchId } = await readPayment(runtime, reference);
  if (status !== 'awaiting') return reply.redirect(receiptUrl, 303);
  assertTakesPayments(await readBranch(runtime, branchId));
  try {
    return reply.redirect(await openCheckout(runtime, reference, receiptUrl), 303);
  } catch (error) {
    return sendOutagePage(runtime, reply, reference, error);
  }
}

export async function handlePayForm(
  runtime: Runtime,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const storefront = await resolveStorefront(runtime, request.params);
  const values = readTypedValues(request.body);
  const { data: form, error } = payFormSchema.safeParse(values);
  if (error) {
    const errors = z.flattenError(error).fieldErrors;
    return sendPage(
      reply.status(400),
      await renderBranchPage(runtime, storefront, { values, errors }),
    );
  }

  const branchId = storefront.branch.id;
  await limitPaystackCalls(runtime, request, branchId);
  const reference = await transact(runtime, (tx) =>
    createCollection(tx, {
      ...form,
      id: deriveCollectionId(form),
      branchId,
      source: 'public_page',
      amountKobo: form.amount,
      requestedBy: null,
    }),
  );
  return redirectToCheckout(runtime, reply, reference);
}

export function handlePayLink(
  runtime: Runtime,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  return redirectToCheckout(
    runtime,
    reply,
    parsePathParams(paymentParams, request.params).reference,
  );
}

/** A return from the checkout proves nothing, so an unpaid payment is verified with Paystack. */
export async function handleReceipt(
  runtime: Runtime,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { reference } = parsePathParams(paymentParams, request.params);
  const { status, checkoutUrl, branchId } = await readPayment(runtime, reference);
  if (status !== 'paid' && checkoutUrl) {
    await limitPaystackCalls(runtime, request, branchId);
    try {
      await verifyPayment(runtime, reference);
    } catch (error) {
      return sendOutagePage(runtime, reply, reference, error);
    }
  }
  return sendReceipt(runtime, reply, reference);
}

import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';

import { collectionEndpoints } from '@rumfa/contract/collections/endpoints';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import {
  fetchPageUrl,
  requestCounterPayment,
  startPagePayment,
} from '@rumfa/dev/actors/collections';

import { addSale, calculateRetainedAmount } from '../model/money';
import type { Snapshot } from '../snapshot';
import type { World } from '../world';
import { ActionSkipped, defineAction, sendWithDuplicate } from './action';
import { isPayable, paySale } from './checkout';

/** The public page is rate-limited in real time, so only the start of a long run uses it. */
const PUBLIC_PAGE_MAX_SALE_COUNT = 150;

export function listPendingRefunds({ paystack }: World) {
  return paystack.records.refunds.filter(({ status }) => status === 'pending');
}

export function listFailedRefunds({ snapshot }: World) {
  return snapshot.unfinishedRefunds.filter(({ status }) => status === 'failed');
}

export function retryRefund(world: World, refund: Snapshot['unfinishedRefunds'][number]) {
  const { call, branchId } = world.getOwner(refund);
  return call(refundEndpoints.refundRetry, { branchId, reference: refund.reference });
}

function defineRefundResult(status: 'processed' | 'failed', weight: number) {
  return defineAction({
    weight,
    listTargets: listPendingRefunds,
    async run({ paystack }, refund) {
      if (refund.status !== 'pending') throw new ActionSkipped();
      await paystack.moveRefund(refund, status);
    },
  });
}

export const paymentActions = {
  payOnPublicPage: defineAction({
    weight: 1,
    listTargets: ({ stack, model, owners }) =>
      stack.paystack.outage === 'none' && model.sales.length < PUBLIC_PAGE_MAX_SALE_COUNT
        ? owners
        : [],
    async run(world, owner, random) {
      const amountKobo = random.getInteger(5000, 2_000_000);
      const pageUrl = await fetchPageUrl(world.marketplace, owner.branchId);
      const paymentRef = basename(
        await startPagePayment(pageUrl, { amount: (amountKobo / 100).toFixed(2) }),
      );
      const sale = addSale(world.model, {
        shop: owner,
        paymentRef,
        amountKobo,
        finishesWhenPaid: true,
      });
      sale.checkoutRef = paymentRef;
      await paySale(world, sale);
    },
  }),

  requestCounterPayment: defineAction({
    weight: 4,
    listTargets: ({ owners }) => owners,
    async run(world, owner, random) {
      const id = randomUUID();
      const amountKobo = random.getInteger(5000, 2_000_000);
      const { paymentRef } = await sendWithDuplicate(random, () =>
        requestCounterPayment(owner, { id, amountKobo }),
      );
      const sale = addSale(world.model, {
        shop: owner,
        paymentRef,
        amountKobo,
        finishesWhenPaid: true,
      });
      world.model.collections.push({ id, sale });
    },
  }),

  payAtCounter: defineAction({
    weight: 6,
    listTargets: (world) => world.model.collections.filter(({ sale }) => isPayable(world, sale)),
    run: (world, { sale }) => paySale(world, sale),
  }),

  cancelCounterPayment: defineAction({
    weight: 2,
    listTargets: ({ model }) =>
      model.collections.filter(({ sale }) => !sale.paidAt && !sale.isVoid),
    async run(world, { id, sale }) {
      const { call, branchId } = world.getOwner(sale.shop);
      await call(collectionEndpoints.collectionCancel, { branchId, collectionId: id });
      sale.isVoid = true;
    },
  }),

  payClosedCheckout: defineAction({
    weight: 2,
    listTargets: (world) =>
      world.model.sales.filter(
        (sale) =>
          isPayable(world, sale) && world.snapshot.payments[sale.paymentRef].status === 'closed',
      ),
    run: (world, sale) => paySale(world, sale),
  }),

  payWrongAmount: defineAction({
    weight: 1,
    listTargets: (world) => world.model.sales.filter((sale) => isPayable(world, sale)),
    run: (world, sale) => paySale(world, sale, { isWrongAmount: true }),
  }),

  refundSale: defineAction({
    weight: 4,
    listTargets: ({ model }) =>
      model.sales.filter((sale) => sale.finishedAt && calculateRetainedAmount(sale) > 0).slice(-10),
    async run(world, sale, random) {
      const { call, branchId } = world.getOwner(sale.shop);
      const retainedKobo = calculateRetainedAmount(sale);
      const amountKobo = random.getBoolean(0.7)
        ? random.getInteger(1, retainedKobo)
        : retainedKobo + random.getInteger(0, 1);
      const body = { id: randomUUID(), amountKobo, reason: 'Goodwill' };
      await sendWithDuplicate(random, () =>
        call(refundEndpoints.refundCreate, { branchId, paymentRef: sale.paymentRef, body }),
      );
      sale.partialRefundsKobo += amountKobo;
    },
  }),

  processRefund: defineRefundResult('processed', 10),

  failRefund: defineRefundResult('failed', 2),

  retryRefund: defineAction({ weight: 4, listTargets: listFailedRefunds, run: retryRefund }),

  loseDispute: defineAction({
    weight: 2,
    listTargets: ({ model }) =>
      model.sales
        .filter(({ chargeRef, dispute, isVoid }) => chargeRef && !dispute && !isVoid)
        .slice(-20),
    async run({ paystack }, sale, random) {
      if (sale.dispute) throw new ActionSkipped();
      const amountKobo = random.pickItem([sale.amountKobo, random.getInteger(1, sale.amountKobo)]);
      sale.dispute = { amountKobo, isRecorded: false };
      await paystack.disputeCharge(sale.chargeRef!, { refund_amount: amountKobo });
    },
  }),

  deliverDelayedWebhook: defineAction({
    weight: 8,
    listTargets: ({ network }) => network.delayedWebhooks,
    run: ({ network }, webhook) => network.deliverWebhook(webhook),
  }),
};

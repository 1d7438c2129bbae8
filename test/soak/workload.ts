import { Refusal } from '@rumfa/contract/core/refusal';
import type { Payout } from '@rumfa/contract/payouts/schemas';
import type { Product } from '@rumfa/contract/products/schemas';
import { payAtCheckout } from '@rumfa/dev/actors/customer';
import { foundBusiness, type Merchant, openForOrders, signIn } from '@rumfa/dev/actors/merchant';
import { placeOrder } from '@rumfa/dev/actors/orders';
import { addBankAccount, requestPayout } from '@rumfa/dev/actors/payouts';
import { addProduct, usualLine } from '@rumfa/dev/actors/products';
import { createWeeklyHours, updateBranch } from '@rumfa/dev/actors/profile';
import type { Call } from '@rumfa/dev/api-client';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { randomInt, range, sample } from 'es-toolkit';

import type { Cluster } from './cluster';
import { createFailoverClient } from './failover-client';
import {
  completeOrder,
  type ExpectedOrder,
  payWithoutWebhook,
  selectScenario,
} from './order-scenarios';

export const INITIAL_STOCK = 1_000_000;
const SHOP_COUNT = 8;
const CLIENT_COUNT = 32;
/** Not round, so that every fee needs rounding. */
const PRICE_KOBO = 350_033;
const PAYOUT_KOBO = 123_457;
const LOST_WEBHOOK_PERIOD = 50;
/** Later orders keep their webhook, so that the run does not end by waiting for verifications. */
const LOST_WEBHOOK_MAX_INDEX = 8000;
const EXPECTED_PAYOUT_REFUSALS = ['payout_in_progress', 'insufficient_balance'];

export interface Shop extends Merchant {
  product: Product;
}

async function createShop(cluster: Cluster, index: number): Promise<Shop> {
  const server = { url: cluster.urls[0], inbox: cluster.standIns.inbox };
  const owner = await foundBusiness(
    await signIn(server, { email: `owner${index}@example.com` }, `Owner ${index}`),
  );
  await updateBranch(owner, { hours: createWeeklyHours('00:00', '00:00') });
  await addBankAccount(owner);
  const product = await addProduct(owner, { priceKobo: PRICE_KOBO, stock: INITIAL_STOCK });
  await openForOrders(owner);
  return { ...owner, product, call: createFailoverClient(cluster, owner.token) };
}

export function createShops(cluster: Cluster): Promise<Shop[]> {
  return Promise.all(range(SHOP_COUNT).map((index) => createShop(cluster, index)));
}

/** Generates the traffic, and records every write that the server acknowledges. */
export class Workload {
  readonly orders: ExpectedOrder[] = [];
  readonly unansweredOrderIds: string[] = [];
  readonly payouts: (Payout & { shop: Shop })[] = [];
  failureCount = 0;
  private nextOrderIndex = 0;
  private readonly deferredOrders: Promise<void>[] = [];
  private readonly marketplace: Call;

  constructor(
    private readonly cluster: Cluster,
    readonly shops: Shop[],
  ) {
    this.marketplace = createFailoverClient(cluster, LOCAL_SECRETS.MARKETPLACE_API_KEY);
  }

  /** Places paid orders that no one accepts. Each must lapse and be refunded. */
  async placeUnansweredOrders(orderCount: number): Promise<void> {
    while (this.unansweredOrderIds.length < orderCount) {
      const order = await this.placeRandomOrder();
      await payAtCheckout(this.marketplace, order.paymentRef);
      order.status = 'rejected';
      order.refundedKobo = order.totalKobo;
      this.unansweredOrderIds.push(order.key.orderId);
    }
  }

  /** Runs orders up to `endIndex`, and calls `injectFault` at a random one in the first half. */
  async runBurst(endIndex: number, injectFault: () => Promise<void>): Promise<void> {
    await this.makeSalesDue();
    const faultIndex = randomInt(
      this.nextOrderIndex,
      Math.ceil((this.nextOrderIndex + endIndex) / 2),
    );

    const runClient = async (): Promise<void> => {
      while (this.nextOrderIndex < endIndex) {
        const orderIndex = this.nextOrderIndex++;
        await this.recordFailure(this.runOrder(orderIndex));
        if (orderIndex % 10 === 0) await this.recordFailure(this.requestRandomPayout());
        if (orderIndex === faultIndex) await injectFault();
      }
    };
    await Promise.all(range(CLIENT_COUNT).map(runClient));
  }

  async waitForDeferredOrders(): Promise<void> {
    await Promise.all(this.deferredOrders);
    await this.makeSalesDue();
  }

  /** The production clock cannot be moved, so this skips the 24 hours before a sale clears. */
  private async makeSalesDue(): Promise<void> {
    const now = new Date();
    await this.cluster.db
      .updateTable('payments')
      .set({ clearsAt: now })
      .where('clearsAt', '>', now)
      .execute();
  }

  private async placeRandomOrder(): Promise<ExpectedOrder> {
    const shop = sample(this.shops);
    const { branchId, product } = shop;
    const qty = randomInt(1, 4);
    const { id: orderId, paymentRef } = await placeOrder(this.marketplace, {
      branchId,
      lines: [usualLine(product, qty)],
    });
    const order: ExpectedOrder = {
      shop,
      key: { branchId, orderId },
      paymentRef,
      qty,
      totalKobo: qty * PRICE_KOBO,
      refundedKobo: 0,
      status: 'new',
    };
    this.orders.push(order);
    return order;
  }

  private async runOrder(orderIndex: number): Promise<void> {
    const order = await this.placeRandomOrder();
    if (orderIndex % LOST_WEBHOOK_PERIOD === 0 && orderIndex < LOST_WEBHOOK_MAX_INDEX) {
      const payment = payWithoutWebhook(
        this.marketplace,
        this.cluster.standIns.paystack.account,
        order,
      );
      this.deferredOrders.push(this.recordFailure(payment.then(() => completeOrder(order))));
      return;
    }
    await payAtCheckout(this.marketplace, order.paymentRef);
    await selectScenario(orderIndex)(order);
  }

  private async requestRandomPayout(): Promise<void> {
    const shop = sample(this.shops);
    try {
      this.payouts.push({ ...(await requestPayout(shop, PAYOUT_KOBO)), shop });
    } catch (error) {
      if (!(error instanceof Refusal && EXPECTED_PAYOUT_REFUSALS.includes(error.code))) throw error;
    }
  }

  private recordFailure(operation: Promise<void>): Promise<void> {
    return operation.catch((error: unknown) => {
      this.failureCount += 1;
      console.error(error);
    });
  }
}

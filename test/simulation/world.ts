import { addResource, addService } from '@rumfa/dev/actors/bookings';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { type Merchant, openForOrders } from '@rumfa/dev/actors/merchant';
import { addBankAccount } from '@rumfa/dev/actors/payouts';
import { createWeeklyHours, updateBranch } from '@rumfa/dev/actors/profile';
import type { Stack } from '@rumfa/dev/stack';
import { signedWebhook } from '@rumfa/dev/stand-ins/paystack/account';
import { vi } from 'vitest';

import { newOwner } from '../support/shop';
import { calculateWalletTotals } from './model/money';
import type { Model, Service, Shop } from './model/types';
import { readSnapshot } from './snapshot';
import { WebhookNetwork } from './webhook-network';

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Capacities are small, so that bookings compete. Prices are uneven, so that amounts need rounding. */
async function addServices(owner: Merchant): Promise<Service[]> {
  const stylists = [await addResource(owner, 'Amaka'), await addResource(owner, 'Bisi')];
  const resourceIds = stylists.map(({ id }) => id);
  const defaults = {
    durationMin: 60,
    bufferMin: 0,
    capacity: 1,
    cancelWindowHr: 2,
    autoConfirm: true,
  };
  const variants = [
    { pricingType: 'fixed', priceKobo: 800_010, bufferMin: 15, resourceIds },
    {
      pricingType: 'from',
      priceKobo: 1_250_049,
      durationMin: 120,
      capacity: 2,
      autoConfirm: false,
      resourceIds,
    },
    { pricingType: 'per_hour', priceKobo: 333_333 },
    { pricingType: 'per_night', priceKobo: 4_500_030, capacity: 2, cancelWindowHr: 24 },
  ] as const;
  return Promise.all(
    variants.map(async (variant) => {
      const fields = { ...defaults, ...variant };
      const { id } = await addService(owner, fields);
      return { ...fields, id, shop: owner };
    }),
  );
}

function interceptWebhooks({
  paystack: { account },
  couriers: {
    zuwa: { fleet },
  },
}: Stack): WebhookNetwork {
  const network = new WebhookNetwork();
  vi.spyOn(account, 'announce').mockImplementation((name, data) => {
    const request = signedWebhook(name, data);
    return network.sendWebhook({
      name,
      async post() {
        const response = await fetch(account.webhookUrl, request);
        await response.text();
        return response.status;
      },
    });
  });
  const postEvent = fleet.sendEvent.bind(fleet);
  vi.spyOn(fleet, 'sendEvent').mockImplementation(async (report) => {
    await network.sendWebhook({ name: 'courier report', post: () => postEvent(report) });
    return 200;
  });
  return network;
}

/** Two businesses that are always open, and that each sell products, appointments and rooms. */
export async function createWorld(stack: Stack) {
  const model: Model = {
    now: stack.clock.now().getTime(),
    menuItems: [],
    services: [],
    sales: [],
    orders: [],
    deliveries: [],
    bookings: [],
    collections: [],
    payouts: [],
    campaigns: [],
  };
  const owners = [await newOwner(stack), await newOwner(stack)];
  for (const owner of owners) {
    await updateBranch(owner, { hours: createWeeklyHours('00:00', '00:00') });
    await openForOrders(owner);
    await addBankAccount(owner);
    model.services.push(...(await addServices(owner)));
  }
  const warnSpy = vi.spyOn(stack.server.runtime.log, 'warn');

  return {
    stack,
    model,
    owners,
    marketplace: marketplaceOf(stack),
    paystack: stack.paystack.account,
    /** The cheaper courier, which therefore gets every request. */
    courier: stack.couriers.zuwa,
    network: interceptWebhooks(stack),
    snapshot: await readSnapshot(stack),
    /** The totals before the current step, in the order of `owners`. */
    previousTotals: owners.map((owner) => calculateWalletTotals(model, owner)),
    getOwner: ({ businessId }: Shop) => owners.find((owner) => owner.businessId === businessId)!,
    listWarnings: () => warnSpy.mock.calls,
  };
}

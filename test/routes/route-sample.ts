import { randomUUID } from 'node:crypto';

import { lagosDate, lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import { addCampaign } from '@rumfa/dev/actors/ads';
import {
  fetchPageUrl,
  payCollection,
  payOnPage,
  requestCounterPayment,
} from '@rumfa/dev/actors/collections';
import { type Merchant, signIn } from '@rumfa/dev/actors/merchant';
import { apiClient } from '@rumfa/dev/api-client';
import { addSampleData } from '@rumfa/dev/sample/add-sample-data';
import { SAMPLE_LOGINS } from '@rumfa/dev/sample/logins';
import type { World } from '@rumfa/dev/sample/world';
import type { Stack } from '@rumfa/dev/stack';

import { newContact } from '../support/shop';
import { fillPattern, type Login, ROUTES } from './catalogue';

/** A Friday lunchtime in Lagos, so that the day and the week both have sales. */
export const SAMPLE_TIME = lagosInstant('2027-03-05', '13:05');

export interface Session {
  token: string;
  userId: string;
}

export interface RouteSample {
  sessions: Record<Login, Session | null>;
  pathsByPattern: Record<string, string>;
  publicUrlsByName: Record<string, string>;
}

async function createSessions({
  stack,
  restaurant,
  salon,
  stall,
}: World): Promise<RouteSample['sessions']> {
  return {
    signedOut: null,
    unnamed: await signIn(stack, newContact()),
    invitee: await signIn(
      stack,
      { phone: SAMPLE_LOGINS.invitee.phone },
      SAMPLE_LOGINS.invitee.name,
    ),
    founder: await signIn(stack, newContact(), 'Ada Obi'),
    restaurant,
    salon,
    stall,
  };
}

/** The sample stories make no refund, which would leave its list empty. */
async function addRefund(merchant: Merchant) {
  const collection = await requestCounterPayment(merchant, {
    amountKobo: 450_000,
    payerName: 'Chioma Nwosu',
  });
  await payCollection(collection);
  await merchant.call(refundEndpoints.refundCreate, {
    branchId: merchant.branchId,
    paymentRef: collection.paymentRef,
    body: { id: randomUUID(), amountKobo: 100_000, reason: 'Charged for a drink twice' },
  });
}

/** Returns a value for each dynamic segment. A route with a new parameter needs an entry here. */
async function findParameters({
  stack,
  restaurant,
  salon,
  stall,
}: World): Promise<Record<string, string>> {
  const { db } = stack.server.runtime;
  const selectInBranch = (table, { branchId }: Merchant) =>
    db.selectFrom(table).where('branchId', '=', branchId);
  const findId = async (query) => (await query.select('id').executeTakeFirstOrThrow()).id;
  return {
    bookingId: await findId(
      selectInBranch('bookings', salon)
        .where('status', '=', 'confirmed')
        .where('customerId', 'is not', null),
    ),
    branchId: restaurant.branchId,
    campaignId: await findId(
      selectInBranch('adCampaigns', restaurant).where('status', '=', 'active').orderBy('startDate'),
    ),
    collectionId: (await requestCounterPayment(restaurant, { note: 'Table 7' })).id,
    orderId: await findId(
      selectInBranch('orders', restaurant).where('status', '=', 'out_for_delivery'),
    ),
    payoutId: await findId(db.selectFrom('payouts').where('businessId', '=', stall.businessId)),
    productId: await findId(
      selectInBranch('products', restaurant).where('name', 'ilike', '%jollof%'),
    ),
    reelId: await findId(selectInBranch('reels', restaurant).orderBy('createdAt', 'desc')),
    reviewId: await findId(selectInBranch('reviews', restaurant).orderBy('createdAt', 'desc')),
    serviceId: await findId(selectInBranch('services', salon).orderBy('name')),
    threadId: await findId(
      selectInBranch('chatThreads', restaurant).orderBy('lastSequence', 'desc'),
    ),
  };
}

/** Returns the paths of routes that need a query string, or a record in a particular status. */
async function createSpecialPaths(
  { stack, restaurant }: World,
  productId: string,
): Promise<Record<string, string>> {
  const recipient = '0803 000 0099';
  const { challengeId } = await apiClient(stack.url)(identityEndpoints.codeRequest, {
    body: { phone: recipient },
  });
  const today = lagosDate(SAMPLE_TIME);
  const draft = await addCampaign(restaurant, {
    status: 'draft',
    targetType: 'product',
    targetId: productId,
    startDate: today,
    endDate: shiftDate(today, 6),
  });
  return {
    '/auth/code': `/auth/code?challengeId=${challengeId}&recipient=${encodeURIComponent(recipient)}`,
    '/ads/[campaignId]/edit': `/ads/${draft.id}/edit`,
    '/orders': '/orders?tab=preparing',
    '/+not-found': '/no-such-page',
  };
}

function resolvePath(pattern: string, parameters: Record<string, string>): string {
  return fillPattern(pattern, (name) => {
    if (!parameters[name])
      throw new Error(`findParameters returns no value for "${name}" in ${pattern}.`);
    return parameters[name];
  });
}

async function findPublicUrls(
  { marketplace, restaurant, salon }: World,
  orderId: string,
): Promise<Record<string, string>> {
  const { branchId, call } = restaurant;
  const restaurantUrl = await fetchPageUrl(marketplace, branchId);
  const salonUrl = await fetchPageUrl(marketplace, salon.branchId);
  const { delivery } = await call(deliveryEndpoints.deliveryLatest, { branchId, orderId });
  return {
    business: restaurantUrl.slice(0, restaurantUrl.lastIndexOf('/')),
    branch: restaurantUrl,
    products: `${restaurantUrl}/products`,
    services: `${salonUrl}/services`,
    receipt: await payOnPage(restaurantUrl),
    rider: delivery.riderLink,
  };
}

/** Adds `historyDays` of sample data, at least 3, and resolves every route and public page against it. */
export async function createRouteSample(
  stack: Stack,
  historyDays = 3,
): Promise<RouteSample & { world: World }> {
  stack.clock.set(SAMPLE_TIME);
  const world = await addSampleData(stack, historyDays);
  await addRefund(world.restaurant);
  const parameters = await findParameters(world);
  return {
    world,
    sessions: await createSessions(world),
    pathsByPattern: {
      ...Object.fromEntries(
        ROUTES.map(({ pattern }) => [pattern, resolvePath(pattern, parameters)]),
      ),
      ...(await createSpecialPaths(world, parameters.productId)),
    },
    publicUrlsByName: await findPublicUrls(world, parameters.orderId),
  };
}

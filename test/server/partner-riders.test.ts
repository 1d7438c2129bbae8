import { randomUUID } from 'node:crypto';

import { MARKETPLACE_NAMESPACE } from '@rumfa/contract/core/events';
import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { assignOwnRider, requestPartnerRider } from '@rumfa/dev/actors/deliveries';
import { DELIVERY_TO_IKATE } from '@rumfa/dev/actors/orders';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { beforeEach, describe, expect, test } from 'vitest';

import { createDeliveryOrder } from '../support/deliveries';
import { alertsOf, availableOf, ledgerOf } from '../support/records';
import { newMember, openShop } from '../support/shop';
import { listenAs, outcomesOf, serverForTests, START } from './harness';

const stack = await serverForTests();
const { zuwa, kiakia } = stack.couriers;
const { fleet } = zuwa;

beforeEach(() => {
  zuwa.resetBehaviour();
  kiakia.resetBehaviour();
});

/** An order whose rider request Zuwa has confirmed. */
async function createConfirmedDelivery(options?: { isReady: boolean }) {
  const context = await createDeliveryOrder(stack, options);
  const { id: deliveryId } = await requestPartnerRider(context.shop, context.orderId);
  await stack.passTime(0);
  return { ...context, deliveryId };
}

async function createPickedUpDelivery() {
  const context = await createConfirmedDelivery();
  await fleet.assignRider(context.deliveryId);
  await fleet.pickUpOrder(context.deliveryId);
  return context;
}

function sendRiderRequest({ shop, orderKey }, quote, id: string = randomUUID()) {
  return shop.call(deliveryEndpoints.deliveryPartnerRequest, { ...orderKey, body: { id, quote } });
}

function cancelOrder({ shop, orderKey }) {
  return shop.call(orderEndpoints.orderCancel, {
    ...orderKey,
    body: { reason: 'Gas ran out', restock: false },
  });
}

async function listRiderCharges(shop) {
  return (await ledgerOf(stack, shop)).filter(([reason]) => reason === 'rider');
}

function countCreateCalls(deliveryId: string) {
  return zuwa.createdReferences.filter((reference) => reference === deliveryId).length;
}

describe('quotes', () => {
  test('every partner is quoted, the cheapest first', async () => {
    const { listQuotes } = await createDeliveryOrder(stack);
    expect((await listQuotes()).quotes).toMatchObject([
      { partnerName: 'Zuwa Riders', feeKobo: 180_000 },
      { partnerName: 'Kia-Kia Dispatch', feeKobo: 220_000 },
    ]);
  });

  test('an unreachable partner does not hide the other quotes', async () => {
    const { listQuotes } = await createDeliveryOrder(stack);
    zuwa.outage = 'down';
    expect(await listQuotes()).toMatchObject({
      quotes: [{ partnerId: 'kiakia' }],
      unavailablePartners: [{ partnerId: 'zuwa', reason: 'We could not reach them.' }],
    });
  });

  test('a partner that declines to quote is listed with its reason', async () => {
    const { listQuotes } = await createDeliveryOrder(stack);
    kiakia.hasFreeRiders = false;
    expect((await listQuotes()).unavailablePartners).toMatchObject([
      { reason: 'No riders are free right now.' },
    ]);
  });

  test('an expired quote is refused and creates no delivery', async () => {
    const context = await createDeliveryOrder(stack);
    const [quote] = (await context.listQuotes()).quotes;
    stack.clock.advance(5);
    await expect(sendRiderRequest(context, quote)).rejects.toMatchObject({ code: 'quote_expired' });
    expect(await context.readDelivery()).toBeNull();
  });

  test('a quote is refused after the address was corrected', async () => {
    const context = await createDeliveryOrder(stack);
    const [quote] = (await context.listQuotes()).quotes;
    await context.shop.call(orderEndpoints.orderAddressUpdate, {
      ...context.orderKey,
      body: { address: '2 Addo Road, Ajah', lat: 6.47, lng: 3.57 },
    });
    await expect(sendRiderRequest(context, quote)).rejects.toMatchObject({ code: 'quote_expired' });
  });

  test('a quote with a changed fee is refused', async () => {
    const context = await createDeliveryOrder(stack);
    const [quote] = (await context.listQuotes()).quotes;
    await expect(sendRiderRequest(context, { ...quote, feeKobo: 100 })).rejects.toMatchObject({
      code: 'quote_expired',
    });
  });
});

describe('requests', () => {
  test('the partner receives both stops with their contacts', async () => {
    const { deliveryId } = await createConfirmedDelivery();
    expect(fleet.getTrip(deliveryId)).toMatchObject({
      pickup: {
        name: 'Ata Kitchen',
        phone: '+2348035550100',
        address: '14 Admiralty Way, Lekki Phase 1, Lagos',
      },
      dropoff: {
        name: 'Tunde Bakare',
        address: '7 Kusenla Road, Ikate',
        instructions: 'Call at the blue gate',
      },
    });
  });

  test('an order that is not accepted yet cannot get a rider', async () => {
    const shop = await openShop(stack);
    const order = await shop.paidOrder({ delivery: DELIVERY_TO_IKATE });
    await expect(requestPartnerRider(shop, order.id)).rejects.toMatchObject({
      code: 'rider_not_requestable',
    });
  });

  test('a pickup order cannot get a rider', async () => {
    const { shop, orderId } = await createDeliveryOrder(stack, { delivery: null });
    await expect(requestPartnerRider(shop, orderId)).rejects.toMatchObject({
      code: 'rider_not_requestable',
    });
  });

  test('two concurrent requests create one delivery', async () => {
    const context = await createDeliveryOrder(stack);
    const { quotes } = await context.listQuotes();
    expect(await outcomesOf(quotes.map((quote) => sendRiderRequest(context, quote)))).toEqual([
      'delivery_live',
      'ok',
    ]);
  });

  test('a repeated request returns the first delivery, even after its quote expired', async () => {
    const context = await createDeliveryOrder(stack);
    const [quote] = (await context.listQuotes()).quotes;
    const delivery = await sendRiderRequest(context, quote);
    stack.clock.advance(6);
    expect(await sendRiderRequest(context, quote, delivery.id)).toEqual(delivery);
  });

  test("the id of another order's delivery is refused", async () => {
    const { deliveryId } = await createConfirmedDelivery();
    const context = await createDeliveryOrder(stack);
    const [quote] = (await context.listQuotes()).quotes;
    await expect(sendRiderRequest(context, quote, deliveryId)).rejects.toMatchObject({
      code: 'id_taken',
    });
  });

  test('a request that the partner refuses fails with its reason', async () => {
    const { shop, orderId, readDelivery } = await createDeliveryOrder(stack);
    await requestPartnerRider(shop, orderId);
    zuwa.hasFreeRiders = false;
    await stack.passTime(0);
    expect(await readDelivery()).toMatchObject({
      status: 'failed',
      failureReason: 'No riders are free right now.',
    });
  });
});

describe('a create call with no response', () => {
  async function createUnconfirmedDelivery(outage) {
    const context = await createDeliveryOrder(stack);
    const { id: deliveryId } = await requestPartnerRider(context.shop, context.orderId);
    zuwa.outage = outage;
    await stack.passTime(0);
    return { ...context, deliveryId };
  }

  test('is looked up, and not sent again, when it reached the partner', async () => {
    const { deliveryId, readDelivery } = await createUnconfirmedDelivery('lose-answers');
    zuwa.outage = 'none';
    await stack.passTime(1);
    expect(await readDelivery()).toMatchObject({
      status: 'requested',
      externalId: fleet.getTrip(deliveryId).report.id,
    });
    expect(countCreateCalls(deliveryId)).toBe(1);
  });

  test('is sent again when it did not reach the partner', async () => {
    const { deliveryId } = await createUnconfirmedDelivery('lose-requests');
    zuwa.outage = 'none';
    await stack.passTime(1);
    expect(countCreateCalls(deliveryId)).toBe(1);
  });

  test('fails after two minutes, so that the branch can find another rider', async () => {
    const { readDelivery } = await createUnconfirmedDelivery('down');
    await stack.passTime(1);
    expect((await readDelivery()).status).toBe('requested');
    await stack.passTime(1);
    expect(await readDelivery()).toMatchObject({
      status: 'failed',
      failureReason: 'Zuwa Riders did not answer',
    });
  });

  test('is cancelled at the partner when it turns up after the timeout', async () => {
    const { deliveryId } = await createUnconfirmedDelivery('lose-answers');
    await stack.passTime(2);
    zuwa.outage = 'none';
    await stack.passTime(1);
    expect(fleet.getTrip(deliveryId).report.status).toBe('cancelled');
  });
});

describe('events', () => {
  test('a pickup moves a preparing order out for delivery', async () => {
    const { deliveryId, readOrder } = await createConfirmedDelivery({ isReady: false });
    await fleet.pickUpOrder(deliveryId);
    expect((await readOrder()).status).toBe('out_for_delivery');
  });

  test('a delivery completes the order even when the pickup event was lost', async () => {
    const { deliveryId, readOrder } = await createConfirmedDelivery();
    await fleet.deliverOrder(deliveryId);
    expect((await readOrder()).status).toBe('completed');
  });

  test('repeated events appear once in the timeline', async () => {
    fleet.webhookCopies = 2;
    const { deliveryId, readOrder } = await createPickedUpDelivery();
    await fleet.deliverOrder(deliveryId);
    expect((await readOrder()).timeline.slice(4).map(({ what, by }) => [what, by])).toEqual([
      ['Rider requested from Zuwa Riders for ₦1,800.00', 'Ada Obi'],
      ['Rider assigned: Sani Bello', 'Zuwa Riders'],
      ['Out for delivery', 'Sani Bello'],
      ['Completed', 'Sani Bello'],
      ['Rider charge: ₦1,800.00', 'Zuwa Riders'],
    ]);
  });

  test('a late event does not overwrite the rider of a newer one', async () => {
    const { deliveryId, readDelivery } = await createConfirmedDelivery();
    await fleet.assignRider(deliveryId);
    const lateReport = fleet.getTrip(deliveryId).report;
    await fleet.updateTrip(deliveryId, { rider: { name: 'Bola Ade', phone: null } });
    await fleet.sendEvent(lateReport);
    expect((await readDelivery()).riderName).toBe('Bola Ade');
  });

  test('a newer event with an earlier status does not move the status back', async () => {
    const { deliveryId, readDelivery } = await createPickedUpDelivery();
    await fleet.assignRider(deliveryId);
    expect((await readDelivery()).status).toBe('picked_up');
  });

  test('a position reaches the branch and the marketplace', async () => {
    const { shop, deliveryId } = await createConfirmedDelivery();
    const branchSocket = await listenAs(stack, shop.token);
    const marketplaceSocket = await listenAs(
      stack,
      LOCAL_SECRETS.MARKETPLACE_API_KEY,
      MARKETPLACE_NAMESPACE,
    );
    await fleet.pickUpOrder(deliveryId);
    const expected = [{ deliveryId, lat: 6.448, lng: 3.472, etaMin: 10, status: 'picked_up' }];
    await expect.poll(() => branchSocket.heard('delivery:location')).toMatchObject(expected);
    await expect.poll(() => marketplaceSocket.heard('delivery:location')).toMatchObject(expected);
  });

  test('a position alone emits no event that triggers a refetch', async () => {
    const { shop, deliveryId } = await createPickedUpDelivery();
    const branchSocket = await listenAs(stack, shop.token);
    await fleet.advanceTrip(deliveryId);
    await expect.poll(() => branchSocket.heard('delivery:location')).toHaveLength(1);
    expect([
      ...branchSocket.heard('delivery:updated'),
      ...branchSocket.heard('order:updated'),
    ]).toEqual([]);
  });

  test('a position dated in the future does not block later positions', async () => {
    const { deliveryId, readDelivery } = await createPickedUpDelivery();
    const { report } = fleet.getTrip(deliveryId);
    await fleet.sendEvent({
      ...report,
      version: 10,
      position: { lat: 6.1, lng: 3.1, recordedAt: addMinutes(START, 60) },
    });
    await fleet.sendEvent({
      ...report,
      version: 11,
      position: { lat: 6.2, lng: 3.2, recordedAt: START },
    });
    expect((await readDelivery()).riderLat).toBe(6.2);
  });

  test('a partner without positions gives a tracking link', async () => {
    zuwa.setTrackingMode('link');
    const { deliveryId, readDelivery } = await createPickedUpDelivery();
    expect(await readDelivery()).toMatchObject({
      riderLat: null,
      trackingUrl: `${zuwa.settings.baseUrl}/track/${deliveryId}`,
    });
  });

  test("a malformed rider's phone does not block the status", async () => {
    const { deliveryId, readDelivery } = await createConfirmedDelivery();
    await fleet.updateTrip(deliveryId, {
      status: 'assigned',
      rider: { name: 'Bola Ade', phone: 'none' },
    });
    expect(await readDelivery()).toMatchObject({
      status: 'assigned',
      riderName: 'Bola Ade',
      riderPhone: null,
    });
  });

  test('an unsigned event is refused', async () => {
    const response = await fetch(`${stack.url}/webhooks/delivery-partners/zuwa`, {
      method: 'POST',
      body: '{}',
    });
    expect(response.status).toBe(401);
  });

  test('an event with an unknown status is refused', async () => {
    expect(
      await fleet.sendEvent({ reference: randomUUID(), id: 'ZUW-1', version: 1, status: 'flying' }),
    ).toBe(400);
  });

  test('an event with an unknown reference is acknowledged', async () => {
    expect(
      await fleet.sendEvent({ reference: 'unknown', id: 'ZUW-1', version: 1, status: 'delivered' }),
    ).toBe(200);
  });

  test("a partner cannot change another partner's delivery", async () => {
    const { deliveryId, readDelivery } = await createConfirmedDelivery();
    await kiakia.fleet.sendEvent({
      reference: deliveryId,
      id: 'KIA-1',
      version: 9,
      status: 'delivered',
    });
    expect((await readDelivery()).status).toBe('requested');
  });

  test('the marketplace reads the position but not the charge', async () => {
    const { shop, orderId } = await createPickedUpDelivery();
    const { delivery } = await shop.marketplace(deliveryEndpoints.customerDeliveryLatest, {
      orderId,
    });
    expect(delivery).toMatchObject({
      status: 'picked_up',
      riderName: 'Sani Bello',
      riderLat: 6.448,
    });
    expect(delivery).not.toHaveProperty('feeKobo');
  });
});

describe('failure', () => {
  test('a failure without an event is found by polling, and the branch is alerted', async () => {
    const { shop, deliveryId } = await createConfirmedDelivery();
    fleet.webhookCopies = 0;
    await fleet.failTrip(deliveryId);
    await stack.passTime(0.5);
    expect(await alertsOf(stack, shop, 'order')).toContain(
      'Order #1001 needs another rider: The bike broke down',
    );
  });

  test('a second rider delivers an order whose first rider failed after pickup', async () => {
    const { shop, orderId, deliveryId, readOrder } = await createPickedUpDelivery();
    await fleet.failTrip(deliveryId);
    expect((await readOrder()).status).toBe('out_for_delivery');

    const secondDelivery = await requestPartnerRider(shop, orderId);
    await stack.passTime(0);
    await fleet.pickUpOrder(secondDelivery.id);
    await fleet.deliverOrder(secondDelivery.id);
    expect((await readOrder()).status).toBe('completed');
  });

  test("a failed delivery's late event does not complete the order", async () => {
    const { deliveryId, readOrder } = await createPickedUpDelivery();
    await fleet.failTrip(deliveryId);
    await fleet.deliverOrder(deliveryId);
    expect((await readOrder()).status).toBe('out_for_delivery');
  });
});

describe('cancellation', () => {
  test('a cancellation is recorded once, under the name of the person who made it', async () => {
    const { deliveryId, cancelDelivery, readOrder } = await createConfirmedDelivery();
    expect((await cancelDelivery(deliveryId)).status).toBe('cancelled');
    expect(
      (await readOrder()).timeline.filter(({ what }) => what === 'Rider cancelled'),
    ).toMatchObject([{ by: 'Ada Obi' }]);
  });

  test('a request cancelled before it was sent never reaches the partner', async () => {
    const { shop, orderId, cancelDelivery } = await createDeliveryOrder(stack);
    const delivery = await requestPartnerRider(shop, orderId);
    await cancelDelivery(delivery.id);
    await stack.passTime(1);
    expect(countCreateCalls(delivery.id)).toBe(0);
  });

  test('a refused cancellation leaves the delivery live', async () => {
    const { deliveryId, cancelDelivery, readDelivery } = await createPickedUpDelivery();
    await expect(cancelDelivery(deliveryId)).rejects.toMatchObject({
      code: 'cancellation_refused',
      message: 'Zuwa Riders could not cancel: The rider has already collected the order.',
    });
    expect((await readDelivery()).status).toBe('picked_up');
  });

  test('a forced cancellation lets the branch send another rider', async () => {
    const { shop, orderId, deliveryId, cancelDelivery } = await createPickedUpDelivery();
    await cancelDelivery(deliveryId, { force: 'true' });
    expect((await assignOwnRider(shop, orderId)).status).toBe('assigned');
  });

  test('the branch is alerted when a cancelled rider delivers the order anyway', async () => {
    const { shop, deliveryId, cancelDelivery } = await createPickedUpDelivery();
    await cancelDelivery(deliveryId, { force: 'true' });
    await fleet.deliverOrder(deliveryId);
    expect(await alertsOf(stack, shop, 'order')).toContain(
      'Zuwa Riders says order #1001 was delivered after all. Call the customer',
    );
  });

  test('an unreachable partner does not stop the branch from using its own rider', async () => {
    const { shop, orderId, deliveryId, cancelDelivery } = await createConfirmedDelivery();
    zuwa.outage = 'down';
    await cancelDelivery(deliveryId);
    expect((await assignOwnRider(shop, orderId)).status).toBe('assigned');
  });

  test('a cancellation is repeated until the partner is reachable', async () => {
    const { deliveryId, cancelDelivery } = await createConfirmedDelivery();
    zuwa.outage = 'down';
    await cancelDelivery(deliveryId);
    await stack.passTime(0);
    zuwa.outage = 'none';
    await stack.passTime(1);
    expect(fleet.getTrip(deliveryId).report.status).toBe('cancelled');
  });

  test('the branch is alerted when the partner cancels', async () => {
    const { shop, deliveryId } = await createConfirmedDelivery();
    await fleet.updateTrip(deliveryId, { status: 'cancelled', billedKobo: 0 });
    expect(await alertsOf(stack, shop, 'order')).toContain(
      'Order #1001 needs another rider: Zuwa Riders cancelled',
    );
  });

  test('staff can request a rider but cannot cancel one', async () => {
    const { shop, orderId, orderKey } = await createDeliveryOrder(stack);
    const staff = await newMember(stack, shop, 'staff');
    const { id: deliveryId } = await requestPartnerRider(staff, orderId);
    await expect(
      staff.call(deliveryEndpoints.deliveryCancel, { ...orderKey, deliveryId }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test("another business's delivery is not found", async () => {
    const { deliveryId } = await createConfirmedDelivery();
    const otherBusiness = await createDeliveryOrder(stack);
    await expect(otherBusiness.cancelDelivery(deliveryId)).rejects.toMatchObject({ status: 404 });
  });

  test('cancelling the order cancels the rider at the partner', async () => {
    const context = await createConfirmedDelivery();
    await cancelOrder(context);
    await stack.passTime(0);
    expect(fleet.getTrip(context.deliveryId).report.status).toBe('cancelled');
  });

  test("the branch is alerted once when a cancelled order's rider cannot be cancelled", async () => {
    const context = await createPickedUpDelivery();
    await cancelOrder(context);
    await stack.passTime(0);
    await stack.passTime(1);
    const alerts = await alertsOf(stack, context.shop, 'order');
    expect(alerts.filter((title) => title.includes('could not cancel'))).toHaveLength(1);
  });
});

describe('manual order moves', () => {
  test('an order cannot be dispatched while the partner is finding a rider', async () => {
    const { shop, orderKey } = await createConfirmedDelivery();
    await expect(shop.call(orderEndpoints.orderDispatch, orderKey)).rejects.toMatchObject({
      code: 'rider_not_assigned',
    });
  });

  test("dispatching an order marks its assigned rider's pickup", async () => {
    const { shop, orderKey, deliveryId, readDelivery } = await createConfirmedDelivery();
    await fleet.assignRider(deliveryId);
    await shop.call(orderEndpoints.orderDispatch, orderKey);
    expect((await readDelivery()).status).toBe('picked_up');
  });

  test('the branch is alerted once when the partner fails, then bills, an order that staff completed', async () => {
    const { shop, orderKey, deliveryId } = await createPickedUpDelivery();
    await shop.call(orderEndpoints.orderComplete, orderKey);
    await fleet.updateTrip(deliveryId, { status: 'failed', billedKobo: null });
    await fleet.updateTrip(deliveryId, { billedKobo: 50_000 });
    const alerts = await alertsOf(stack, shop, 'order');
    expect(alerts.filter((title) => title.includes('not delivered'))).toEqual([
      'Zuwa Riders says order #1001 was not delivered. Call the customer',
    ]);
  });

  test('Complete racing the delivered event completes the order once', async () => {
    const { shop, orderKey, deliveryId, readOrder } = await createPickedUpDelivery();
    await Promise.allSettled([
      shop.call(orderEndpoints.orderComplete, orderKey),
      fleet.deliverOrder(deliveryId),
    ]);
    expect((await readOrder()).timeline.filter(({ what }) => what === 'Completed')).toHaveLength(1);
  });
});

describe('charges', () => {
  test('₦10,000 of food with ₦1,500 delivery and a ₦1,800 bill clears ₦9,125', async () => {
    const { shop, deliveryId } = await createPickedUpDelivery();
    await fleet.deliverOrder(deliveryId);
    expect(await ledgerOf(stack, shop)).toEqual([
      ['order', 1_150_000, 'pending'],
      ['service_fee', -57_500, 'pending'],
      ['rider', -180_000, 'pending'],
    ]);
    await stack.passTime(DAY_MINUTES);
    expect(await availableOf(stack, shop)).toBe(912_500);
  });

  test('the bill is charged when it differs from the quote', async () => {
    const { shop, deliveryId } = await createPickedUpDelivery();
    await fleet.deliverOrder(deliveryId, 210_000);
    expect(await listRiderCharges(shop)).toEqual([['rider', -210_000, 'pending']]);
  });

  test('a bill is capped at twice the quote', async () => {
    const { shop, deliveryId } = await createPickedUpDelivery();
    await fleet.deliverOrder(deliveryId, 18_000_000);
    expect(await listRiderCharges(shop)).toEqual([['rider', -360_000, 'pending']]);
  });

  test("the order's timeline keeps the full amount of a capped bill", async () => {
    const { deliveryId, readOrder } = await createPickedUpDelivery();
    await fleet.deliverOrder(deliveryId, 18_000_000);
    expect((await readOrder()).timeline.at(-1).what).toBe(
      'Rider charge: ₦3,600.00, reduced from a bill of ₦180,000.00',
    );
  });

  test('only the first bill is charged', async () => {
    const { shop, deliveryId } = await createPickedUpDelivery();
    await fleet.deliverOrder(deliveryId);
    expect(
      await fleet.sendEvent({
        ...fleet.getTrip(deliveryId).report,
        version: 99,
        billedKobo: 999_000,
      }),
    ).toBe(200);
    expect(await listRiderCharges(shop)).toEqual([['rider', -180_000, 'pending']]);
  });

  test.each([
    [0, []],
    [50_000, [['rider', -50_000, 'pending']]],
  ])('a failed attempt billed at %i kobo costs only that', async (billedKobo, expectedCharges) => {
    const { shop, deliveryId } = await createPickedUpDelivery();
    await fleet.failTrip(deliveryId, billedKobo);
    expect(await listRiderCharges(shop)).toEqual(expectedCharges);
  });

  test('a cancellation fee is collected without an event', async () => {
    const { shop, deliveryId, cancelDelivery } = await createConfirmedDelivery();
    await fleet.assignRider(deliveryId);
    fleet.webhookCopies = 0;
    await cancelDelivery(deliveryId);
    await stack.passTime(0);
    expect(await listRiderCharges(shop)).toEqual([['rider', -30_000, 'pending']]);
  });

  test('the bill of an order that staff completed is collected by polling', async () => {
    const { shop, orderKey, deliveryId } = await createPickedUpDelivery();
    await shop.call(orderEndpoints.orderComplete, orderKey);
    fleet.webhookCopies = 0;
    await fleet.deliverOrder(deliveryId);
    await stack.passTime(1);
    expect(await listRiderCharges(shop)).toEqual([['rider', -180_000, 'pending']]);
  });

  test('a bill after the sale cleared comes out of the available balance', async () => {
    const { shop, deliveryId } = await createPickedUpDelivery();
    await fleet.deliverOrder(deliveryId, null);
    await stack.passTime(DAY_MINUTES);
    expect(await availableOf(stack, shop)).toBe(1_092_500);
    await fleet.updateTrip(deliveryId, { billedKobo: 180_000 });
    expect(await availableOf(stack, shop)).toBe(912_500);
  });

  test('a bill after the sale was refunded takes the balance below zero', async () => {
    const context = await createPickedUpDelivery();
    await cancelOrder(context);
    await fleet.deliverOrder(context.deliveryId);
    expect(await availableOf(stack, context.shop)).toBe(-180_000);
  });
});

test('the stand-in rides the whole route when it is advanced step by step', async () => {
  const { deliveryId, readOrder } = await createConfirmedDelivery();
  while (fleet.getTrip(deliveryId).report.status !== 'delivered')
    await fleet.advanceTrip(deliveryId);
  expect((await readOrder()).status).toBe('completed');
});

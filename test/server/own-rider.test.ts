import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { assignOwnRider, sendRiderPosition, submitRiderForm } from '@rumfa/dev/actors/deliveries';
import { DELIVERY_TO_IKATE } from '@rumfa/dev/actors/orders';
import { expect, test } from 'vitest';

import { createDeliveryOrder } from '../support/deliveries';
import { alertsOf, ledgerOf } from '../support/records';
import { serverForTests } from './harness';

const stack = await serverForTests({ environment: { DELIVERY_PARTNERS: '' } });

const BRANCH_POSITION = { lat: 6.448, lng: 3.472 };

async function createOwnRiderDelivery(options?: Parameters<typeof createDeliveryOrder>[1]) {
  const context = await createDeliveryOrder(stack, options);
  const { id: deliveryId, riderLink } = await assignOwnRider(context.shop, context.orderId);
  return { ...context, deliveryId, riderLink };
}

async function fetchPage(url: string) {
  const response = await fetch(url);
  return { status: response.status, html: await response.text() };
}

test('a server without partners offers no quotes', async () => {
  const { listQuotes } = await createDeliveryOrder(stack);
  expect(await listQuotes()).toEqual({ quotes: [], unavailablePartners: [] });
});

test("the rider's page shows the address and the instructions", async () => {
  const { riderLink } = await createOwnRiderDelivery();
  const { html } = await fetchPage(riderLink);
  expect(html).toContain('7 Kusenla Road, Ikate');
  expect(html).toContain('Call at the blue gate');
});

test("the rider's page escapes the customer's text", async () => {
  const { riderLink } = await createOwnRiderDelivery({
    delivery: { ...DELIVERY_TO_IKATE, instructions: '<b>Knock</b>' },
  });
  expect((await fetchPage(riderLink)).html).toContain('&lt;b&gt;Knock&lt;/b&gt;');
});

test('Picked up moves the order out for delivery', async () => {
  const { riderLink, readOrder } = await createOwnRiderDelivery();
  await submitRiderForm(riderLink, { status: 'picked_up' });
  expect((await readOrder()).status).toBe('out_for_delivery');
});

test('Delivered completes the order at no charge', async () => {
  const { shop, riderLink, readOrder } = await createOwnRiderDelivery();
  await submitRiderForm(riderLink, { status: 'delivered' });
  expect((await readOrder()).status).toBe('completed');
  expect((await ledgerOf(stack, shop)).map(([reason]) => reason)).toEqual(['order', 'service_fee']);
});

test('Could not deliver alerts the branch with the reason', async () => {
  const { shop, riderLink } = await createOwnRiderDelivery();
  await submitRiderForm(riderLink, {
    status: 'failed',
    failureReason: 'The customer did not answer',
  });
  expect(await alertsOf(stack, shop, 'order')).toContain(
    'Order #1001 needs another rider: The customer did not answer',
  );
});

test('the rider cannot set a status that the page does not offer', async () => {
  const { riderLink } = await createOwnRiderDelivery();
  expect((await submitRiderForm(riderLink, { status: 'cancelled' })).status).toBe(400);
});

test('the ETA is to the branch before pickup and to the customer after it', async () => {
  const { riderLink, readDelivery } = await createOwnRiderDelivery();
  await sendRiderPosition(riderLink, BRANCH_POSITION);
  expect((await readDelivery()).etaMin).toBe(0);
  await submitRiderForm(riderLink, { status: 'picked_up' });
  await sendRiderPosition(riderLink, BRANCH_POSITION);
  expect((await readDelivery()).etaMin).toBe(10);
});

test('a position outside the valid range is refused', async () => {
  const { riderLink } = await createOwnRiderDelivery();
  expect(await sendRiderPosition(riderLink, { lat: 91, lng: 3 })).toBe(400);
});

test('an ended delivery keeps no position and accepts none', async () => {
  const { riderLink, readDelivery } = await createOwnRiderDelivery();
  await sendRiderPosition(riderLink, BRANCH_POSITION);
  await submitRiderForm(riderLink, { status: 'delivered' });
  expect(await sendRiderPosition(riderLink, BRANCH_POSITION)).toBe(410);
  expect(await readDelivery()).toMatchObject({ riderLat: null, riderLng: null });
});

test('the link shows no address once the delivery has ended', async () => {
  const { riderLink } = await createOwnRiderDelivery();
  await submitRiderForm(riderLink, { status: 'delivered' });
  expect(await fetchPage(riderLink)).toEqual({
    status: 410,
    html: expect.not.stringContaining('Kusenla'),
  });
});

test('completing the order in the app ends the link', async () => {
  const { shop, orderKey, riderLink } = await createOwnRiderDelivery();
  await shop.call(orderEndpoints.orderDispatch, orderKey);
  await shop.call(orderEndpoints.orderComplete, orderKey);
  expect((await fetchPage(riderLink)).status).toBe(410);
});

test("a cancelled rider's link cannot complete the order", async () => {
  const { shop, orderId, deliveryId, riderLink, cancelDelivery, readOrder } =
    await createOwnRiderDelivery();
  await cancelDelivery(deliveryId);
  await assignOwnRider(shop, orderId);
  await submitRiderForm(riderLink, { status: 'delivered' });
  expect((await readOrder()).status).toBe('ready');
});

test("a link's signature does not open another delivery", async () => {
  const first = await createOwnRiderDelivery();
  const second = await createOwnRiderDelivery();
  expect(
    (await fetchPage(first.riderLink.replace(first.deliveryId, second.deliveryId))).status,
  ).toBe(404);
});

test('a delivered delivery cannot be cancelled', async () => {
  const { deliveryId, riderLink, cancelDelivery } = await createOwnRiderDelivery();
  await submitRiderForm(riderLink, { status: 'delivered' });
  await expect(cancelDelivery(deliveryId)).rejects.toMatchObject({ code: 'delivery_ended' });
});

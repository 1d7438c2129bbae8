import { expect, test } from '@jest/globals';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { screen } from '@testing-library/react-native';

import { NEW_ORDER } from './support/order-fixtures';
import { createWorkplacePorts, pressControl, renderApp } from './support/render-app';

async function renderOrderList(order: OrderSummary) {
  const ports = createWorkplacePorts();
  ports.backend.setResponse(orderEndpoints.orderList, { items: [order], nextCursor: null });
  await renderApp('/orders', ports);
  return ports;
}

test('accepting an order sends the chosen preparation time', async () => {
  const ports = await renderOrderList(NEW_ORDER);
  await pressControl('Accept');
  await pressControl('30', 'radio');
  await pressControl('Accept order');

  expect(ports.backend.getRequests(orderEndpoints.orderAccept)).toMatchObject([
    { orderId: NEW_ORDER.id, body: { prepMinutes: 30 } },
  ]);
});

test('an unpaid order cannot be accepted', async () => {
  await renderOrderList({ ...NEW_ORDER, paid: false, acceptBy: null });

  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

test('marking an order ready says which tab it moved to', async () => {
  const ports = await renderOrderList({ ...NEW_ORDER, status: 'preparing' });
  ports.backend.setResponse(orderEndpoints.orderReady, { ...NEW_ORDER, status: 'ready' });
  await pressControl('Mark ready');

  expect(screen.getByText('Order #1042 is now in Ready.')).toBeOnTheScreen();
});

test("an active order's card shows its choices and notes", async () => {
  await renderOrderList({ ...NEW_ORDER, status: 'preparing' });

  for (const text of ['Large · Plantain', '“No groundnut”', 'My son has an allergy'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a finished order's card lists only its items", async () => {
  await renderOrderList({ ...NEW_ORDER, status: 'completed' });

  expect(screen.getByText('2 × Party jollof')).toBeOnTheScreen();
  expect(screen.queryByText(/No groundnut/)).not.toBeOnTheScreen();
});

test.each([
  ['requested', 'Finding a rider'],
  ['assigned', 'A rider is coming to collect it'],
  ['failed', 'The last delivery attempt failed'],
] as const)(
  'the card of an order whose delivery is %s says "%s"',
  async (deliveryStatus, expectedText) => {
    await renderOrderList({
      ...NEW_ORDER,
      status: 'ready',
      fulfilment: 'delivery',
      deliveryStatus,
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

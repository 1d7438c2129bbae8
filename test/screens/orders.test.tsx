import { expect, test } from '@jest/globals';
import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { screen } from '@testing-library/react-native';

import { createWorkplacePorts, pressControl, renderApp } from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const NEW_ORDER: OrderSummary = {
  id: '00000000-0000-4000-8000-000000000010',
  branchId: WORKPLACE.branchId,
  number: 1042,
  version: 2,
  status: 'new',
  fulfilment: 'pickup',
  deliveryStatus: null,
  paid: true,
  customerName: 'Tunde Bakare',
  items: [{ name: 'Party jollof', qty: 2 }],
  totalKobo: 700_000,
  acceptBy: addMinutes(NOW, 8).toISOString(),
  readyBy: null,
  createdAt: NOW.toISOString(),
};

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

import { expect, test } from '@jest/globals';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { orderNew } from '@rumfa/contract/orders/events';
import { ACCEPT_WINDOW_MINUTES, type OrderSummary } from '@rumfa/contract/orders/schemas';
import { screen } from '@testing-library/react-native';

import { NEW_ORDER } from './support/order-fixtures';
import {
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
} from './support/render-app';
import { ACCOUNT, NOW, SECOND_WORKPLACE, WORKPLACE } from './support/workplace-fixtures';

const ORDER_KEY = {
  branchId: SECOND_WORKPLACE.branchId,
  orderId: '00000000-0000-4000-8000-000000000011',
};

async function receiveOrderAtSecondBranch(waitedMinutes = 0) {
  const order: OrderSummary = {
    ...NEW_ORDER,
    id: ORDER_KEY.orderId,
    branchId: ORDER_KEY.branchId,
    number: 1007,
    acceptBy: addMinutes(NOW, ACCEPT_WINDOW_MINUTES - waitedMinutes).toISOString(),
  };
  const ports = createWorkplacePorts();
  ports.backend.setResponse(businessEndpoints.accountDetail, {
    ...ACCOUNT,
    workplaces: [WORKPLACE, SECOND_WORKPLACE],
  });
  ports.backend.setResponse(homeEndpoints.waitingOrderList, { orders: [], totalCount: 0 });
  await renderApp('/', ports);
  ports.backend.setResponse(homeEndpoints.waitingOrderList, { orders: [order], totalCount: 1 });
  await emitSocketEvent(ports, orderNew, ORDER_KEY);
  return ports;
}

test("another branch's order shows in the banner with its branch", async () => {
  await receiveOrderAtSecondBranch();

  expect(screen.getByText('At Ikeja GRA · Tunde Bakare')).toBeOnTheScreen();
});

test("another branch's order does not ring in its first minute", async () => {
  const { alarm } = await receiveOrderAtSecondBranch(0.5);

  expect(alarm.isRinging).toBe(false);
});

test("another branch's order rings after its first minute", async () => {
  const { alarm } = await receiveOrderAtSecondBranch(1);

  expect(alarm.isRinging).toBe(true);
});

test('pressing the banner opens the order in its own branch', async () => {
  const { backend } = await receiveOrderAtSecondBranch();
  await pressControl(/New order #1007/);

  expect(backend.getRequests(orderEndpoints.orderDetail)).toEqual([ORDER_KEY]);
});

test('the accept sheet lists what was ordered, with its choices and notes', async () => {
  await receiveOrderAtSecondBranch();
  await pressControl('Accept order #1007');

  for (const text of [
    '2 × Party jollof',
    'Large · Plantain',
    '“No groundnut”',
    'My son has an allergy',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

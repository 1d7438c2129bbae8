import { describe, expect, test } from '@jest/globals';
import { chatEndpoints } from '@rumfa/contract/chat/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { orderNew } from '@rumfa/contract/orders/events';
import { act, screen } from '@testing-library/react-native';

import { api } from '@/lib/store/api';

import { NEW_ORDER } from './support/order-fixtures';
import {
  createWorkplacePorts,
  deferResponse,
  emitSocketEvent,
  pressControl,
  renderApp,
} from './support/render-app';

const SECOND_ORDER = { ...NEW_ORDER, id: '00000000-0000-4000-8000-000000000011', number: 1043 };

function serveOrders(ports, ordersByTab) {
  ports.backend.setResponse(orderEndpoints.orderList, ({ query }) => ({
    items: ordersByTab[query.tab] ?? [],
    nextCursor: null,
  }));
}

describe('the order prefetch', () => {
  async function startPrefetch() {
    const ports = createWorkplacePorts();
    serveOrders(ports, { new: [NEW_ORDER], preparing: [SECOND_ORDER] });
    const respond = deferResponse(ports, orderEndpoints.orderDetail);
    const view = await renderApp('/more', ports);
    const getRequestedIds = () =>
      ports.backend.getRequests(orderEndpoints.orderDetail).map(({ orderId }) => orderId);
    return { ...view, ports, respond, getRequestedIds };
  }

  test('requests one order at a time', async () => {
    const { respond, getRequestedIds } = await startPrefetch();
    expect(getRequestedIds()).toEqual([NEW_ORDER.id]);

    await respond(NEW_ORDER);
    expect(getRequestedIds()).toEqual([NEW_ORDER.id, SECOND_ORDER.id]);
  });

  test('neither repeats a request nor fetches a removed order when the list changes', async () => {
    const { ports, respond, getRequestedIds } = await startPrefetch();
    serveOrders(ports, { new: [NEW_ORDER] });
    await emitSocketEvent(ports, orderNew, { branchId: NEW_ORDER.branchId });
    await respond(NEW_ORDER);

    expect(getRequestedIds()).toEqual([NEW_ORDER.id]);
  });
});

describe('a mutation', () => {
  const SUCCESS_MESSAGE = 'Order #1042 is now in Preparing.';

  async function openAcceptSheet() {
    const ports = createWorkplacePorts();
    serveOrders(ports, { new: [NEW_ORDER] });
    ports.backend.setResponse(orderEndpoints.orderAccept, NEW_ORDER);
    const { store } = await renderApp('/orders', ports);
    await pressControl('Accept');
    return { ports, store };
  }

  test('does not wait for an unrelated query', async () => {
    const { ports, store } = await openAcceptSheet();
    deferResponse(ports, chatEndpoints.chatSummary);
    act(() => void store.dispatch(api.util.invalidateTags(['chat'])));
    await pressControl('Accept order');

    expect(ports.backend.getRequests(chatEndpoints.chatSummary)).toHaveLength(2);
    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  test('waits for the queries that it invalidates', async () => {
    const { ports } = await openAcceptSheet();
    const respond = deferResponse(ports, orderEndpoints.orderList);
    await pressControl('Accept order');
    expect(screen.queryByText(SUCCESS_MESSAGE)).not.toBeOnTheScreen();

    await respond({ items: [], nextCursor: null });
    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });
});

import { describe, expect, test } from '@jest/globals';
import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import { homeEndpoints } from '@rumfa/contract/home/endpoints';
import { notificationNew } from '@rumfa/contract/notifications/events';
import { orderNew } from '@rumfa/contract/orders/events';

import { setAppState } from './support/app-state';
import { NEW_ORDER, ORDER_NOTIFICATION } from './support/order-fixtures';
import {
  advanceTimers,
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
} from './support/render-app';
import { DASHBOARD, WORKPLACE } from './support/workplace-fixtures';

describe('an order that arrives in the background', () => {
  async function receiveOrder(permission = 'granted') {
    const ports = createWorkplacePorts();
    ports.notifications.getPermission.mockResolvedValue(permission);
    await renderApp('/more', ports);
    setAppState('background');
    ports.backend.setResponse(homeEndpoints.dashboard, {
      ...DASHBOARD,
      waitingOrders: [NEW_ORDER],
    });
    await emitSocketEvent(ports, orderNew, { branchId: WORKPLACE.branchId });
    await emitSocketEvent(ports, notificationNew, ORDER_NOTIFICATION);
    return ports;
  }

  test('raises a notification instead of the alarm', async () => {
    const { alarm, notifications } = await receiveOrder();

    expect(notifications.showNotification).toHaveBeenCalledWith(ORDER_NOTIFICATION);
    expect(alarm.isRinging).toBe(false);
    expect(alarm.ringOnce).not.toHaveBeenCalled();
  });

  test('rings once when notifications are denied', async () => {
    const { alarm } = await receiveOrder('denied');

    expect(alarm.ringOnce).toHaveBeenCalledTimes(1);
  });

  test('rings for as long as the app is in the foreground', async () => {
    const { alarm } = await receiveOrder();
    setAppState('active');
    await advanceTimers(50);
    expect(alarm.isRinging).toBe(true);

    setAppState('background');
    expect(alarm.isRinging).toBe(false);
  });
});

describe('an upload that makes no progress in the background', () => {
  async function suspendDuringUpload(): Promise<AbortSignal> {
    const ports = createWorkplacePorts();
    ports.photos.pickPhotos.mockResolvedValue(['file:///photo.jpg']);
    ports.localFiles.uploadFile.mockReturnValue(new Promise(() => undefined));
    await renderApp('/products/new', ports);
    await pressControl('Add photos');
    await pressControl('Choose from gallery');
    await advanceTimers(1000);
    setAppState('background');
    await advanceTimers(2 * MINUTE_MS);
    setAppState('active');
    await advanceTimers(50);
    return ports.localFiles.uploadFile.mock.calls[0][0].signal;
  }

  test('continues on return', async () => {
    const signal = await suspendDuringUpload();

    expect(signal.aborted).toBe(false);
  });

  test('is aborted if it stalls after the return', async () => {
    const signal = await suspendDuringUpload();
    await advanceTimers(MINUTE_MS);

    expect(signal.aborted).toBe(true);
  });
});

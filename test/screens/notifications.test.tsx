import { expect, jest, test } from '@jest/globals';
import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { notificationEndpoints } from '@rumfa/contract/notifications/endpoints';
import { notificationNew } from '@rumfa/contract/notifications/events';
import { act, screen } from '@testing-library/react-native';

import type { NotificationPayload } from '@/lib/ports/notifications';
import { signOut } from '@/lib/store/end-session';

import {
  advanceTimers,
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
} from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const NOTIFICATION: NotificationPayload = {
  id: '00000000-0000-4000-8000-000000000073',
  type: 'review',
  businessId: WORKPLACE.businessId,
  branchId: WORKPLACE.branchId,
  targetId: '00000000-0000-4000-8000-000000000072',
  title: 'Tunde Bakare left a 4-star review',
};

function createNotificationPorts() {
  const ports = createWorkplacePorts();
  const items = [{ ...NOTIFICATION, read: false, createdAt: NOW.toISOString() }];
  ports.backend.setResponse(notificationEndpoints.notificationList, { items, nextCursor: null });
  ports.backend.setResponse(notificationEndpoints.notificationSummary, { unreadCount: 1 });
  ports.backend.setResponse(notificationEndpoints.deviceTokenIssue, {
    deviceToken: 'device-token',
  });
  return ports;
}

async function renderPage(url = '/notifications', ports = createNotificationPorts()) {
  return { ports, ...(await renderApp(url, ports)) };
}

async function deliverPush(ports) {
  act(() => ports.push.deliverPush(NOTIFICATION));
  await advanceTimers(50);
}

async function deliverByPolling(ports, { read = false } = {}) {
  const items = [{ ...NOTIFICATION, read, createdAt: addMinutes(NOW, 0.5).toISOString() }];
  ports.backend.setResponse(notificationEndpoints.notificationList, { items, nextCursor: null });
  await advanceTimers(60_000);
  await advanceTimers(50);
}

async function pressNotification(ports, changes: Partial<NotificationPayload>) {
  act(() => ports.notifications.pressNotification({ ...NOTIFICATION, ...changes }));
  await advanceTimers(50);
}

test('opening a history item marks it as read', async () => {
  const { ports } = await renderPage();
  await pressControl(/4-star review/);

  expect(ports.backend.getRequests(notificationEndpoints.notificationMarkRead)).toEqual([
    { notificationId: NOTIFICATION.id },
  ]);
});

test('the header action marks all notifications as read', async () => {
  const { ports } = await renderPage();
  await pressControl('Mark all as read');

  expect(ports.backend.getRequests(notificationEndpoints.notificationMarkAllRead)).toHaveLength(1);
});

test('a push raises a local notification', async () => {
  const { ports } = await renderPage();
  await deliverPush(ports);

  expect(ports.notifications.showNotification).toHaveBeenCalledWith(NOTIFICATION);
});

test('a notification that arrives by socket and by push is shown once', async () => {
  const { ports } = await renderPage();
  await emitSocketEvent(ports, notificationNew, NOTIFICATION);
  await deliverPush(ports);

  expect(ports.notifications.showNotification).toHaveBeenCalledTimes(1);
});

test('polling raises a notification that the socket missed', async () => {
  const { ports } = await renderPage('/more');
  await deliverByPolling(ports);

  expect(ports.notifications.showNotification.mock.calls).toEqual([[NOTIFICATION]]);
});

test('polling does not repeat a notification that the socket delivered', async () => {
  const { ports } = await renderPage('/more');
  await emitSocketEvent(ports, notificationNew, NOTIFICATION);
  await deliverByPolling(ports);

  expect(ports.notifications.showNotification).toHaveBeenCalledTimes(1);
});

test('polling ignores a notification that is already read', async () => {
  const { ports } = await renderPage('/more');
  await deliverByPolling(ports, { read: true });

  expect(ports.notifications.showNotification).not.toHaveBeenCalled();
});

test('notifications from before the launch are not raised', async () => {
  const { ports } = await renderPage('/more');

  expect(ports.notifications.showNotification).not.toHaveBeenCalled();
});

test('a message in the visible chat raises no local notification', async () => {
  const { ports } = await renderPage(`/chats/${NOTIFICATION.targetId}`);
  await emitSocketEvent(ports, notificationNew, { ...NOTIFICATION, type: 'message' });

  expect(ports.notifications.showNotification).not.toHaveBeenCalled();
});

test('a toast replaces the local notification when permission is denied', async () => {
  const ports = createNotificationPorts();
  ports.notifications.getPermission.mockResolvedValue('denied');
  await renderPage('/more', ports);
  await emitSocketEvent(ports, notificationNew, NOTIFICATION);

  expect(screen.getByText(NOTIFICATION.title)).toBeOnTheScreen();
});

test.each([
  ['order', 'orders/[orderId]'],
  ['booking', 'bookings/[bookingId]'],
  ['payment', 'collections/[collectionId]'],
  ['payout', 'payouts/[payoutId]'],
  ['message', 'chats/[threadId]'],
  ['review', 'reviews/[reviewId]'],
  ['stock', 'products/[productId]'],
  ['refund', 'refunds'],
  ['ad', 'ads/[campaignId]'],
  ['branch', ''],
])('a notification of type %s opens the route "%s"', async (type, expectedRoute) => {
  const { ports, getSegments } = await renderPage();
  await pressNotification(ports, { type, branchId: type === 'payout' ? null : WORKPLACE.branchId });

  expect(getSegments().slice(1).join('/')).toBe(expectedRoute);
});

test('the notification that launched the app opens its target', async () => {
  const ports = createNotificationPorts();
  ports.notifications.addPressListener = (listener) => {
    listener(NOTIFICATION);
    return () => undefined;
  };
  const { getPathname } = await renderPage('/', ports);

  expect(getPathname()).toBe(`/reviews/${NOTIFICATION.targetId}`);
});

test('a notification from an inaccessible branch explains why it does not open', async () => {
  const { ports, getPathname } = await renderPage();
  await pressNotification(ports, { branchId: '00000000-0000-4000-8000-000000000099' });

  expect(screen.getByText(/no longer have access/)).toBeOnTheScreen();
  expect(getPathname()).toBe('/notifications');
});

test('signing out unregisters push', async () => {
  const { ports, store } = await renderPage();
  const unregister = jest.spyOn(ports.push, 'unregister');
  act(() => store.dispatch(signOut()));
  await advanceTimers(50);

  expect(unregister).toHaveBeenCalledTimes(1);
});

test('closing the app keeps push registered', async () => {
  const { ports, unmount } = await renderPage();
  const unregister = jest.spyOn(ports.push, 'unregister');
  unmount();

  expect(unregister).not.toHaveBeenCalled();
});

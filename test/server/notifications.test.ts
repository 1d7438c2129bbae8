import { randomUUID } from 'node:crypto';

import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { notificationEndpoints as endpoints } from '@rumfa/contract/notifications/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { ACCEPT_WINDOW_MINUTES } from '@rumfa/contract/orders/schemas';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import { signIn } from '@rumfa/dev/actors/merchant';
import { readAllPages } from '@rumfa/dev/customer/visit';
import { notify } from '@rumfa/server/modules/notifications/notify';
import { transact } from '@rumfa/server/platform/runtime';
import { expect, test } from 'vitest';

import { archiveBranch } from '../support/ads';
import { alertsOf } from '../support/records';
import { newMember, newOwner, openShop } from '../support/shop';
import { createSalon } from '../support/venue';
import { listenAs, serverForTests } from './harness';

const stack = await serverForTests();

function sendNotifications(
  { businessId, branchId },
  titles: string[],
  { type = 'order', runtime = stack.server.runtime } = {},
) {
  return transact(runtime, (tx) => {
    for (const title of titles)
      notify(tx, { type, businessId, branchId, targetId: randomUUID(), title });
  });
}

function listNotifications({ call }) {
  return readAllPages((cursor) =>
    call(endpoints.notificationList, { query: { cursor, limit: 2 } }),
  );
}

async function getUnreadCount({ call }) {
  return (await call(endpoints.notificationSummary, {})).unreadCount;
}

async function issueDeviceToken({ call }) {
  return (await call(endpoints.deviceTokenIssue, {})).deviceToken;
}

async function getMemberKey({ call, businessId }) {
  const { items } = await call(staffEndpoints.memberList, { businessId, query: {} });
  return { businessId, memberId: items[0].id };
}

function getPushes({ branchId }) {
  return stack.pushed.filter(({ message }) => message.branchId === branchId);
}

test('the history is paged newest first', async () => {
  const owner = await newOwner(stack);
  await sendNotifications(owner, ['First', 'Second', 'Third']);

  expect((await listNotifications(owner)).map(({ title }) => title)).toEqual([
    'Third',
    'Second',
    'First',
  ]);
});

test('the unread count is capped at 100', async () => {
  const owner = await newOwner(stack);
  await sendNotifications(owner, Array(101).fill('New order'));

  expect(await getUnreadCount(owner)).toBe(100);
});

test('marking one notification as read leaves the others unread', async () => {
  const owner = await newOwner(stack);
  await sendNotifications(owner, ['First', 'Second']);
  const [newest] = await listNotifications(owner);
  await owner.call(endpoints.notificationMarkRead, { notificationId: newest.id });

  expect(await listNotifications(owner)).toMatchObject([{ read: true }, { read: false }]);
  expect(await getUnreadCount(owner)).toBe(1);
});

test("another user's notification cannot be marked as read", async () => {
  const owner = await newOwner(stack);
  const manager = await newMember(stack, owner, 'manager');
  await sendNotifications(owner, ['New order']);
  const [{ id }] = await listNotifications(owner);

  await expect(
    manager.call(endpoints.notificationMarkRead, { notificationId: id }),
  ).rejects.toMatchObject({ status: 404 });
});

test('marking all as read does not cover later notifications', async () => {
  const owner = await newOwner(stack);
  await sendNotifications(owner, ['First', 'Second']);
  await owner.call(endpoints.notificationMarkAllRead, {});
  await sendNotifications(owner, ['Third']);

  expect(await listNotifications(owner)).toMatchObject([
    { read: false },
    { read: true },
    { read: true },
  ]);
  expect(await getUnreadCount(owner)).toBe(1);
});

test("marking all as read leaves a colleague's notifications unread", async () => {
  const owner = await newOwner(stack);
  const manager = await newMember(stack, owner, 'manager');
  await sendNotifications(owner, ['New order']);
  await owner.call(endpoints.notificationMarkAllRead, {});

  expect(await getUnreadCount(manager)).toBe(1);
});

test("marking as read is emitted to the user's other devices", async () => {
  const owner = await newOwner(stack);
  await sendNotifications(owner, ['New order']);
  const listener = await listenAs(stack, (await signIn(stack, owner.contact)).token);
  await owner.call(endpoints.notificationMarkAllRead, {});

  await expect.poll(() => listener.heard('notification:read')).toHaveLength(1);
});

test.each([
  ['accepting', orderEndpoints.orderAccept, { prepMinutes: 20 }],
  ['rejecting', orderEndpoints.orderReject, { reason: 'Too busy' }],
])(
  "%s an order marks only that order's notification as read, for everyone",
  async (_, endpoint, body) => {
    const shop = await openShop(stack);
    const cook = await newMember(stack, shop, 'staff');
    const { id: orderId } = await shop.paidOrder();
    await shop.paidOrder();
    await cook.call(endpoint, { branchId: shop.branchId, orderId, body });

    expect([await getUnreadCount(shop), await getUnreadCount(cook)]).toEqual([1, 1]);
  },
);

test('the notification of an order that lapses stays unread', async () => {
  const shop = await openShop(stack);
  await shop.paidOrder();
  await stack.passTime(ACCEPT_WINDOW_MINUTES);

  expect(await getUnreadCount(shop)).toBe(1);
});

test.each([
  ['bookingConfirm', undefined],
  ['bookingDecline', { reason: 'Fully booked' }],
])("%s marks the request's notification as read", async (endpointName, body) => {
  const salon = await createSalon(stack, { autoConfirm: false });
  const booking = await salon.bookSlot('10:00');
  expect(await getUnreadCount(salon)).toBe(1);
  await salon.callBooking(endpointName, booking, body);

  expect(await getUnreadCount(salon)).toBe(0);
});

test('a demoted manager keeps only the notifications that staff may open', async () => {
  const owner = await newOwner(stack);
  const manager = await newMember(stack, owner, 'manager');
  await sendNotifications(owner, ['New order']);
  await sendNotifications(owner, ['New review'], { type: 'review' });
  await owner.call(staffEndpoints.memberUpdate, {
    ...(await getMemberKey(owner)),
    body: { role: 'staff' },
  });

  expect(await listNotifications(manager)).toMatchObject([{ title: 'New order' }]);
});

test("a removed member loses the business's notifications", async () => {
  const owner = await newOwner(stack);
  const staff = await newMember(stack, owner, 'staff');
  await sendNotifications(owner, ['New order']);
  await owner.call(staffEndpoints.memberRemove, await getMemberKey(owner));

  expect(await listNotifications(staff)).toEqual([]);
});

test("an archived branch's notifications remain only for the owner", async () => {
  const owner = await newOwner(stack);
  const manager = await newMember(stack, owner, 'manager');
  await sendNotifications(owner, ['New order']);

  await archiveBranch(owner);

  expect(await listNotifications(manager)).toEqual([]);
  expect(await getUnreadCount(manager)).toBe(0);
  expect(await listNotifications(owner)).toHaveLength(1);
});

test('a new notification for an archived branch is sent only to the owner', async () => {
  const owner = await newOwner(stack);
  const manager = await newMember(stack, owner, 'manager');
  await archiveBranch(owner);

  await sendNotifications(owner, ['Refund failed'], { type: 'refund' });

  expect(await alertsOf(stack, manager, 'refund')).toEqual([]);
  expect(await alertsOf(stack, owner, 'refund')).toEqual(['Refund failed']);
});

test('a session keeps one device token', async () => {
  const owner = await newOwner(stack);

  expect(await issueDeviceToken(owner)).toBe(await issueDeviceToken(owner));
});

test('a push carries the id of the stored notification', async () => {
  const owner = await newOwner(stack);
  const deviceToken = await issueDeviceToken(owner);
  await sendNotifications(owner, ['New order']);
  const [{ id }] = await listNotifications(owner);

  await expect
    .poll(() => getPushes(owner))
    .toMatchObject([
      {
        deviceTokens: [deviceToken],
        message: { id, businessId: owner.businessId, title: 'New order' },
      },
    ]);
});

test('a signed-out device gets no push', async () => {
  const owner = await newOwner(stack);
  const activeToken = await issueDeviceToken(owner);
  const otherDevice = await signIn(stack, owner.contact);
  await issueDeviceToken(otherDevice);
  await otherDevice.call(identityEndpoints.sessionEnd, { body: { everywhere: false } });
  await sendNotifications(owner, ['New order']);

  await expect.poll(() => getPushes(owner)).toMatchObject([{ deviceTokens: [activeToken] }]);
});

test('without a push sender, notify runs no query after the commit', async () => {
  const owner = await newOwner(stack);
  const { db, ports } = stack.server.runtime;
  const queryIds = new Set();
  const countingDb = db.withPlugin({
    transformQuery({ node, queryId }) {
      queryIds.add(queryId);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  await sendNotifications(owner, ['New order'], {
    runtime: { ...stack.server.runtime, db: countingDb, ports: { ...ports, push: undefined } },
  });

  expect(queryIds.size).toBe(0);
});

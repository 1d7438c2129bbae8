import { randomUUID } from 'node:crypto';

import { accountDeletionEndpoints } from '@rumfa/contract/account-deletion/endpoints';
import { chatEndpoints } from '@rumfa/contract/chat/endpoints';
import { customerChatEndpoints } from '@rumfa/contract/chat/marketplace-endpoints';
import { MARKETPLACE_NAMESPACE } from '@rumfa/contract/core/events';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { notificationEndpoints } from '@rumfa/contract/notifications/endpoints';
import { addService, addStaffBooking, placePaidBooking } from '@rumfa/dev/actors/bookings';
import {
  markReadByBranch,
  markReadByCustomer,
  sendBranchMessage,
  sendCustomerMessage,
  uploadCustomerPhoto,
} from '@rumfa/dev/actors/chat';
import { marketplaceOf, REGULAR_CUSTOMER } from '@rumfa/dev/actors/customer';
import { uploadMedia } from '@rumfa/dev/actors/media';
import { addBranch } from '@rumfa/dev/actors/profile';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { readAllPages } from '@rumfa/dev/customer/visit';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { describe, expect, test } from 'vitest';

import { createImage } from '../support/images';
import { alertsOf } from '../support/records';
import { newMember, newOwner, openShop } from '../support/shop';
import { listenAs, serverForTests } from './harness';

const stack = await serverForTests();
const marketplace = marketplaceOf(stack);
const PHOTO = await createImage().jpeg().toBuffer();
const OTHER_CUSTOMER = { id: 'customer-chioma', name: 'Chioma Nwosu' };
const BOOKING_START = lagosInstant('2027-03-02', '12:00').toISOString();

function sendToBranch({ branchId }, fields = {}) {
  return sendCustomerMessage(marketplace, { branchId, text: 'Are you open?', ...fields });
}

/** An owner whose branch has one thread with one unread message. */
async function createChat() {
  const owner = await newOwner(stack);
  const firstMessage = await sendToBranch(owner);
  return {
    owner,
    firstMessage,
    key: { branchId: owner.branchId, threadId: firstMessage.threadId },
  };
}

function listMessages({ call, branchId }, { threadId }, limit = 20) {
  return readAllPages((cursor) =>
    call(chatEndpoints.chatMessageList, { branchId, threadId, query: { cursor, limit } }),
  );
}

function listThreads({ call, branchId }, filter = 'all') {
  return readAllPages((cursor) =>
    call(chatEndpoints.chatThreadList, { branchId, query: { cursor, filter, limit: 1 } }),
  );
}

function openThread({ call, branchId }, type, { id }) {
  return call(chatEndpoints.chatThreadOpen, { branchId, body: { purchase: { type, id } } });
}

async function getUnreadCount({ call, branchId }) {
  return (await call(chatEndpoints.chatSummary, { branchId })).unreadCount;
}

describe('sending', () => {
  test("a customer's message is emitted to the branch's staff", async () => {
    const owner = await newOwner(stack);
    const listener = await listenAs(stack, (await newMember(stack, owner, 'staff')).token);
    const { id } = await sendToBranch(owner);

    await expect
      .poll(() => listener.heard('chat:message'))
      .toMatchObject([{ id, sender: 'customer', text: 'Are you open?' }]);
  });

  test('chat:send stores the message before it is acknowledged', async () => {
    const { owner, key } = await createChat();
    const { socket } = await listenAs(stack, owner.token);
    const { data } = await socket.emitWithAck('chat:send', {
      ...key,
      id: randomUUID(),
      text: 'Until ten.',
    });

    expect(data).toMatchObject({ sequence: 2, authorName: 'Ada Obi', text: 'Until ten.' });
    expect(await listMessages(owner, key)).toContainEqual(data);
  });

  test("the branch's reply is emitted to the marketplace", async () => {
    const { owner, key } = await createChat();
    const listener = await listenAs(
      stack,
      LOCAL_SECRETS.MARKETPLACE_API_KEY,
      MARKETPLACE_NAMESPACE,
    );
    await sendBranchMessage(owner, key.threadId, { text: 'Until ten.' });

    await expect
      .poll(() => listener.heard('chat:message').at(-1))
      .toMatchObject({ ...key, customerId: REGULAR_CUSTOMER.id, text: 'Until ten.' });
  });

  test('concurrent retries over the socket and REST store one message', async () => {
    const { owner, key } = await createChat();
    const { socket } = await listenAs(stack, owner.token);
    const message = { id: randomUUID(), text: 'Until ten.' };
    const [acknowledgement, response] = await Promise.all([
      socket.emitWithAck('chat:send', { ...key, ...message }),
      sendBranchMessage(owner, key.threadId, message),
    ]);

    expect(acknowledgement.data).toEqual(response);
    expect(await listMessages(owner, key)).toHaveLength(2);
  });

  test("a customer's repeated message counts as unread once", async () => {
    const { owner, firstMessage } = await createChat();
    await sendToBranch(owner, { id: firstMessage.id });

    expect(await getUnreadCount(owner)).toBe(1);
  });

  test('a message id from another thread is refused', async () => {
    const { owner, firstMessage } = await createChat();

    await expect(
      sendToBranch(owner, { id: firstMessage.id, customer: OTHER_CUSTOMER }),
    ).rejects.toMatchObject({ code: 'id_taken' });
  });

  test('concurrent first messages share one thread and page without gaps', async () => {
    const owner = await newOwner(stack);
    const [message] = await Promise.all(Array.from({ length: 5 }, () => sendToBranch(owner)));
    const messages = await listMessages(owner, message, 2);

    expect(messages.map(({ sequence }) => sequence)).toEqual([5, 4, 3, 2, 1]);
  });

  test('a message of 2,000 emoji is delivered over the socket', async () => {
    const { owner, key } = await createChat();
    const listener = await listenAs(stack, owner.token);
    const text = '🍲'.repeat(2000);
    await listener.socket.emitWithAck('chat:send', { ...key, id: randomUUID(), text });

    await expect.poll(() => listener.heard('chat:message').at(-1)).toMatchObject({ text });
  });

  test.each([
    ['blank', ' \n '],
    ['2,001 characters long', 'a'.repeat(2001)],
    ['not a string', 7],
  ])('chat:send refuses text that is %s', async (_description, text) => {
    const { owner, key } = await createChat();
    const { socket } = await listenAs(stack, owner.token);

    expect(await socket.emitWithAck('chat:send', { ...key, id: randomUUID(), text })).toMatchObject(
      { status: 400 },
    );
  });
});

describe('access', () => {
  test.each(['chat:send', 'chat:read'])(
    "%s refuses another business's branch",
    async (eventName) => {
      const { key } = await createChat();
      const { socket } = await listenAs(stack, (await newOwner(stack)).token);

      expect(
        await socket.emitWithAck(eventName, {
          ...key,
          id: randomUUID(),
          text: 'Hello',
          sequence: 1,
        }),
      ).toMatchObject({ status: 404 });
    },
  );

  test.each(['chat:send', 'chat:read'])(
    "%s refuses a thread outside the caller's branch",
    async (eventName) => {
      const { key } = await createChat();
      const { token, branchId } = await newOwner(stack);
      const { socket } = await listenAs(stack, token);

      expect(
        await socket.emitWithAck(eventName, {
          ...key,
          branchId,
          id: randomUUID(),
          text: 'Hello',
          sequence: 1,
        }),
      ).toMatchObject({ status: 404 });
    },
  );

  test.each(['chat:send', 'chat:read'])(
    '%s refuses the staff of another branch',
    async (eventName) => {
      const { owner, key } = await createChat();
      const staff = await newMember(stack, await addBranch(owner), 'staff');
      const { socket } = await listenAs(stack, staff.token);

      expect(
        await socket.emitWithAck(eventName, {
          ...key,
          id: randomUUID(),
          text: 'Hello',
          sequence: 1,
        }),
      ).toMatchObject({ status: 403 });
    },
  );

  test('the marketplace is not given the names of staff', async () => {
    const { owner, key } = await createChat();
    await sendBranchMessage(owner, key.threadId, { text: 'Until ten.' });
    const { items } = await marketplace(customerChatEndpoints.customerMessageList, {
      ...key,
      query: {},
    });

    expect(items[0].text).toBe('Until ten.');
    expect(items[0]).not.toHaveProperty('authorName');
  });

  test("a customer's thread list excludes other customers", async () => {
    const { owner, key } = await createChat();
    await sendToBranch(owner, { customer: OTHER_CUSTOMER });
    const { items } = await marketplace(customerChatEndpoints.customerThreadList, {
      query: { customerId: REGULAR_CUSTOMER.id, branchId: key.branchId },
    });

    expect(items).toMatchObject([{ id: key.threadId }]);
  });
});

describe('read marks', () => {
  test('chat:read leaves later messages unread', async () => {
    const { owner, key } = await createChat();
    await sendToBranch(owner);
    const { socket } = await listenAs(stack, owner.token);
    await socket.emitWithAck('chat:read', { ...key, sequence: 1 });

    expect(await getUnreadCount(owner)).toBe(1);
  });

  test('a late read mark does not make messages unread again', async () => {
    const { owner, firstMessage } = await createChat();
    await markReadByBranch(owner, await sendToBranch(owner));
    await markReadByBranch(owner, firstMessage);

    expect(await getUnreadCount(owner)).toBe(0);
  });

  test('a read mark beyond the last message is clamped', async () => {
    const { owner, key } = await createChat();
    await markReadByBranch(owner, { ...key, sequence: 50 });
    await markReadByCustomer(marketplace, { ...key, sequence: 50 });

    expect(await owner.call(chatEndpoints.chatThreadDetail, key)).toMatchObject({
      branchReadSequence: 1,
      customerReadSequence: 1,
    });
  });

  test('a burst of messages leaves one notification, for the latest', async () => {
    const { owner } = await createChat();
    await sendToBranch(owner, { text: 'Hello?' });

    expect(await alertsOf(stack, owner, 'message')).toEqual(['Tunde Bakare: Hello?']);
  });

  test("reading a thread marks a colleague's notification as read", async () => {
    const { owner, firstMessage } = await createChat();
    await markReadByBranch(await newMember(stack, owner, 'staff'), firstMessage);

    expect(await owner.call(notificationEndpoints.notificationSummary, {})).toEqual({
      unreadCount: 0,
    });
  });
});

describe('threads', () => {
  test('the thread with the latest message is listed first', async () => {
    const { owner, key } = await createChat();
    stack.clock.advance(1);
    await sendToBranch(owner, { customer: OTHER_CUSTOMER });
    stack.clock.advance(1);
    await sendBranchMessage(owner, key.threadId, { text: 'Until\nten.' });

    expect(await listThreads(owner)).toMatchObject([
      { customerName: 'Tunde Bakare', preview: 'Until ten.' },
      { customerName: 'Chioma Nwosu' },
    ]);
  });

  test('the unread filter omits read threads', async () => {
    const { owner, firstMessage } = await createChat();
    await sendToBranch(owner, { customer: OTHER_CUSTOMER });
    await markReadByBranch(owner, firstMessage);

    expect(await listThreads(owner, 'unread')).toMatchObject([
      { customerName: 'Chioma Nwosu', unreadCount: 1 },
    ]);
  });

  test("a message links its thread to the customer's newest active order", async () => {
    const shop = await openShop(stack);
    await shop.paidOrder();
    const order = await shop.paidOrder();
    await sendToBranch(shop);

    expect(await listThreads(shop)).toMatchObject([
      { purchase: { id: order.id, label: 'Order #1002' } },
    ]);
  });

  test('a link outlasts the completion of its order', async () => {
    const shop = await openShop(stack);
    const order = await shop.paidOrder();
    await sendToBranch(shop);
    await serveOrder(shop, order.id);
    await sendToBranch(shop);

    expect(await listThreads(shop)).toMatchObject([{ purchase: { id: order.id } }]);
  });

  test("a customer cannot link another customer's order", async () => {
    const shop = await openShop(stack);
    const { id } = await shop.paidOrder();

    await expect(
      sendToBranch(shop, { customer: OTHER_CUSTOMER, purchase: { type: 'order', id } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test("opening a booking's chat links the customer's existing thread", async () => {
    const { owner, key } = await createChat();
    const booking = await placePaidBooking(marketplace, await addService(owner), {
      start: BOOKING_START,
    });

    expect(await openThread(owner, 'booking', booking)).toMatchObject({
      id: key.threadId,
      purchase: { id: booking.id, label: 'Booking: Wash and set' },
    });
  });

  test('a booking entered by staff has no chat', async () => {
    const owner = await newOwner(stack);
    const booking = await addStaffBooking(owner, await addService(owner), { start: BOOKING_START });

    await expect(openThread(owner, 'booking', booking)).rejects.toMatchObject({ status: 404 });
  });

  test("another business's order opens no chat", async () => {
    const order = await (await openShop(stack)).paidOrder();

    await expect(openThread(await newOwner(stack), 'order', order)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a thread without messages is not listed', async () => {
    const shop = await openShop(stack);
    await openThread(shop, 'order', await shop.paidOrder());

    expect(await listThreads(shop)).toEqual([]);
  });
});

describe('photos', () => {
  async function sendCustomerPhoto() {
    const owner = await newOwner(stack);
    const unsignedUrl = await uploadCustomerPhoto(stack.url, PHOTO);
    return {
      owner,
      unsignedUrl,
      message: await sendToBranch(owner, { text: '', imageUrl: unsignedUrl }),
    };
  }

  async function fetchStatus(url: string) {
    return (await fetch(stack.url + url, { method: 'HEAD' })).status;
  }

  test('a photo is served only with its signature', async () => {
    const { unsignedUrl, message } = await sendCustomerPhoto();

    expect(await fetchStatus(message.imageUrl)).toBe(200);
    expect(await fetchStatus(unsignedUrl)).toBe(403);
  });

  test('a photo link expires within two hours', async () => {
    const { message } = await sendCustomerPhoto();
    stack.clock.advance(120);

    expect(await fetchStatus(message.imageUrl)).toBe(403);
  });

  test('a sent photo survives the cleanup of unused uploads', async () => {
    const { owner, message } = await sendCustomerPhoto();
    await stack.passTime(31 * 24 * 60);
    const [{ imageUrl }] = await listMessages(owner, message);

    expect(await fetchStatus(imageUrl)).toBe(200);
  });

  test("another business's photo cannot be attached", async () => {
    const { unsignedUrl } = await sendCustomerPhoto();
    const { owner, key } = await createChat();

    await expect(
      sendBranchMessage(owner, key.threadId, { imageUrl: unsignedUrl }),
    ).rejects.toMatchObject({ code: 'media_not_found' });
  });

  test('a public photo cannot be attached', async () => {
    const { owner, key } = await createChat();
    const imageUrl = await uploadMedia({ url: stack.url, token: owner.token }, PHOTO);

    await expect(sendBranchMessage(owner, key.threadId, { imageUrl })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

test("a deleted member's message stays, without their name", async () => {
  const { owner, key } = await createChat();
  const member = await newMember(stack, owner, 'staff');
  await sendBranchMessage(member, key.threadId, { text: 'Until ten.' });
  await member.call(accountDeletionEndpoints.accountDelete, { body: { forfeitKobo: 0 } });

  const [newestMessage] = await listMessages(owner, key);
  expect(newestMessage).toMatchObject({ text: 'Until ten.', authorName: null });
});

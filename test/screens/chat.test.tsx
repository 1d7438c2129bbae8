import { expect, test } from '@jest/globals';
import { chatEndpoints } from '@rumfa/contract/chat/endpoints';
import { chatMessage } from '@rumfa/contract/chat/events';
import type { ChatMessage, ChatThread } from '@rumfa/contract/chat/schemas';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { refusal } from '@rumfa/contract/core/refusal';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_ID } from 'react-native-gifted-chat';

import {
  advanceTimers,
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const THREAD: ChatThread = {
  id: '00000000-0000-4000-8000-000000000070',
  branchId: WORKPLACE.branchId,
  customerId: 'customer-tunde',
  customerName: 'Tunde Bakare',
  customerPhone: '+2348025550111',
  purchase: { type: 'order', id: '00000000-0000-4000-8000-000000000010', label: 'Order #1042' },
  lastSequence: 1,
  lastSender: 'customer',
  lastMessageAt: NOW.toISOString(),
  preview: 'Are you open?',
  unreadCount: 0,
  branchReadSequence: 1,
  customerReadSequence: 0,
};

const MESSAGE: ChatMessage = {
  id: '00000000-0000-4000-8000-000000000071',
  threadId: THREAD.id,
  sequence: 1,
  sender: 'customer',
  authorName: null,
  text: 'Are you open?',
  imageUrl: null,
  createdAt: NOW.toISOString(),
};

/** Every socket request fails with a server error. */
function createChatPorts(threadChanges: Partial<ChatThread> = {}) {
  const ports = createWorkplacePorts();
  const thread = { ...THREAD, ...threadChanges };
  ports.backend.setResponse(chatEndpoints.chatThreadList, { items: [thread], nextCursor: null });
  ports.backend.setResponse(chatEndpoints.chatThreadDetail, thread);
  ports.realtime.emitEvent.mockRejectedValue(refusal('server_fault', 'Try again in a moment.'));
  setMessages(ports, [MESSAGE]);
  return ports;
}

function setMessages(ports, items: ChatMessage[]) {
  ports.backend.setResponse(chatEndpoints.chatMessageList, { items, nextCursor: null });
}

function getEmittedPayloads(ports) {
  return ports.realtime.emitEvent.mock.calls.map(([, payload]) => payload);
}

async function renderChat(ports) {
  await renderApp(`/chats/${THREAD.id}`, ports);
  // GiftedChat renders nothing until its first layout.
  fireEvent(await screen.findByTestId(TEST_ID.WRAPPER), 'layout', {
    nativeEvent: { layout: { width: 360, height: 560 } },
  });
  await advanceTimers(50);
  return ports;
}

async function restartApp(ports) {
  await advanceTimers(1000);
  screen.unmount();
  await renderChat(ports);
}

async function sendText(text: string) {
  await typeText('Message', text);
  await pressControl('Send');
}

test('the inbox shows a thread with its unread count', async () => {
  await renderApp('/inbox', createChatPorts({ unreadCount: 2 }));

  expect(await screen.findByText('Tunde Bakare')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 unread')).toBeOnTheScreen();
});

test('opening an unread thread emits chat:read', async () => {
  const ports = await renderChat(createChatPorts({ unreadCount: 1, branchReadSequence: 0 }));

  expect(ports.realtime.emitEvent.mock.calls).toEqual([
    ['chat:read', { branchId: THREAD.branchId, threadId: THREAD.id, sequence: 1 }],
  ]);
});

test('days are separated at midnight in Lagos', async () => {
  const ports = createChatPorts();
  setMessages(ports, [
    {
      ...MESSAGE,
      id: 'second',
      sequence: 2,
      createdAt: lagosInstant('2027-03-01', '00:01').toISOString(),
    },
    { ...MESSAGE, createdAt: lagosInstant('2027-02-28', '23:59').toISOString() },
  ]);
  await renderChat(ports);

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('an unacknowledged message shows as sending', async () => {
  const ports = await renderChat(createChatPorts());
  ports.realtime.emitEvent.mockReturnValue(new Promise(() => undefined));
  await sendText('Until ten.');

  expect(screen.getByText('09:00 · Sending')).toBeOnTheScreen();
});

test('a failed message survives a restart and is retried with the same id', async () => {
  const ports = await renderChat(createChatPorts());
  await sendText('Until ten.');
  await restartApp(ports);
  await pressControl('Retry');

  const [firstAttempt, retry] = getEmittedPayloads(ports);
  expect(retry).toMatchObject({ id: firstAttempt.id, text: 'Until ten.' });
});

test('a failed message that the server did store is shown once', async () => {
  const ports = await renderChat(createChatPorts());
  await sendText('Until ten.');
  const [{ id, text }] = getEmittedPayloads(ports);
  setMessages(ports, [{ ...MESSAGE, id, text, sequence: 2, sender: 'branch' }, MESSAGE]);
  await emitSocketEvent(ports, chatMessage, { branchId: THREAD.branchId });

  expect(screen.getAllByText('Until ten.')).toHaveLength(1);
  expect(screen.getByText('09:00 · Sent')).toBeOnTheScreen();
});

test('a retry does not upload its photo again', async () => {
  const ports = await renderChat(createChatPorts());
  const imageUrl = `/media/private/${MESSAGE.id}.jpg`;
  ports.photos.pickPhotos.mockResolvedValue(['file:///drafts/stew.jpg']);
  ports.localFiles.uploadFile.mockResolvedValue({
    status: 200,
    body: JSON.stringify({ url: imageUrl }),
  });
  await pressControl('Add a photo');
  await pressControl('Take a photo');
  await pressControl('Send');
  await pressControl('Retry');

  expect(getEmittedPayloads(ports)).toMatchObject([{ imageUrl }, { imageUrl }]);
  expect(ports.localFiles.uploadFile).toHaveBeenCalledTimes(1);
});

test('a failed message can be deleted', async () => {
  await renderChat(createChatPorts());
  await sendText('Until ten.');
  await pressControl('Delete');
  await pressControl('Delete message');

  expect(screen.queryByText('Until ten.')).not.toBeOnTheScreen();
});

test('typed text survives a restart', async () => {
  const ports = await renderChat(createChatPorts());
  await typeText('Message', 'We close at');
  await restartApp(ports);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('We close at');
});

test('a message over 2,000 characters cannot be sent', async () => {
  await renderChat(createChatPorts());
  await typeText('Message', '🍲'.repeat(2001));

  expect(screen.getByText('This message is 1 character too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('Send is disabled offline', async () => {
  const ports = await renderChat(createChatPorts());
  await typeText('Message', 'Until ten.');
  act(() => ports.connectivity.notifyListeners(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

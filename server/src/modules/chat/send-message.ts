import type { NewCustomerMessage } from '@rumfa/contract/chat/marketplace-endpoints';
import type { NewMessage } from '@rumfa/contract/chat/schemas';
import { idTaken } from '@rumfa/contract/core/refusal';

import type { BranchMember } from '../../platform/callers';
import { lockRequestId } from '../../platform/locks';
import { type Runtime, transact, type Tx } from '../../platform/runtime';
import { deleteUnreadThreadNotifications } from '../notifications/delete-notifications';
import { notify } from '../notifications/notify';
import { findActiveOrderLink, readPurchase } from '../purchases/queries';
import { appendMessage, formatPreview, type MessageOrigin } from './append-message';
import { upsertThread } from './open-thread';
import { type AuthoredMessage, lockThread, signImageUrl } from './queries';
import type { MessageRow, ThreadRow } from './tables';

/** Replaces the thread's unread notifications, so that a burst of messages leaves one in the history. */
async function notifyBranch(
  tx: Tx,
  { id, businessId, branchId, customerName }: ThreadRow,
  request: NewMessage,
): Promise<void> {
  await deleteUnreadThreadNotifications(tx, id);
  notify(tx, {
    type: 'message',
    businessId,
    branchId,
    targetId: id,
    title: `${customerName}: ${formatPreview(request)}`,
  });
}

/** A repeated `request.id` returns the stored message and emits nothing. */
async function storeMessage(
  tx: Tx,
  thread: ThreadRow,
  origin: MessageOrigin,
  request: NewMessage,
): Promise<MessageRow> {
  await lockRequestId(tx, request.id);
  const storedMessage = await tx.db
    .selectFrom('chatMessages')
    .selectAll()
    .where('id', '=', request.id)
    .executeTakeFirst();
  if (storedMessage) {
    if (storedMessage.threadId !== thread.id || storedMessage.sender !== origin.sender)
      throw idTaken();
    return storedMessage;
  }
  const message = await appendMessage(tx, thread, origin, request);
  if (origin.sender === 'customer') await notifyBranch(tx, thread, request);
  return message;
}

export async function sendBranchMessage(
  runtime: Runtime,
  { branchId, userId, userName }: BranchMember,
  threadId: string,
  request: NewMessage,
): Promise<AuthoredMessage> {
  const message = await transact(runtime, async (tx) => {
    const thread = await lockThread(tx, { branchId, threadId });
    return storeMessage(tx, thread, { sender: 'branch', authorId: userId }, request);
  });
  return signImageUrl(runtime, { ...message, authorName: userName });
}

export async function sendCustomerMessage(
  runtime: Runtime,
  { branchId, customer, purchase: purchaseKey, ...request }: NewCustomerMessage,
): Promise<MessageRow> {
  const scope = { branchId, customerId: customer.id };
  const message = await transact(runtime, async (tx) => {
    const purchase = purchaseKey
      ? (await readPurchase(tx, purchaseKey, scope)).link
      : await findActiveOrderLink(tx, scope);
    const thread = await upsertThread(tx, {
      ...scope,
      customerName: customer.name,
      customerPhone: customer.phone,
      purchase,
    });
    return storeMessage(tx, thread, { sender: 'customer', authorId: null }, request);
  });
  return signImageUrl(runtime, message);
}

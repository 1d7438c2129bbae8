import { chatMessage } from '@rumfa/contract/chat/events';
import type { NewMessage } from '@rumfa/contract/chat/schemas';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import type { Tx } from '../../platform/runtime';
import { setMediaUses } from '../media/media-uses';
import type { MessageRow, ThreadRow } from './tables';

const MAX_PREVIEW_CHARACTERS = 100;

export type MessageOrigin = Pick<MessageRow, 'sender' | 'authorId'>;

export function formatPreview({ text }: NewMessage): string {
  if (text === '') return 'Sent a photo';
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_PREVIEW_CHARACTERS ? '…' : '';
  return characters.slice(0, MAX_PREVIEW_CHARACTERS).join('') + ellipsis;
}

/** `thread` must be locked, because the message takes its next sequence. */
export async function appendMessage(
  tx: Tx,
  thread: ThreadRow,
  { sender, authorId }: MessageOrigin,
  request: NewMessage,
): Promise<MessageRow> {
  const { id, text, imageUrl = null } = request;
  const { id: threadId, businessId, branchId, customerId } = thread;
  const sequence = thread.lastSequence + 1;
  const message = { id, threadId, sequence, sender, authorId, text, imageUrl, createdAt: tx.now };
  await tx.db.insertInto('chatMessages').values(message).execute();
  if (imageUrl)
    await setMediaUses(tx, { businessId, userId: authorId }, 'message', [{ id, urls: [imageUrl] }]);
  await tx.db
    .updateTable('chatThreads')
    .set({
      lastSequence: sequence,
      lastSender: sender,
      lastMessageAt: tx.now,
      preview: formatPreview(request),
      unreadCount: thread.unreadCount + (sender === 'customer' ? 1 : 0),
    })
    .where('id', '=', threadId)
    .execute();

  const payload = { ...message, branchId, customerId, hasImage: imageUrl !== null };
  tellBranch(tx, chatMessage, payload);
  tellMarketplace(tx, chatMessage, payload);
  return message;
}

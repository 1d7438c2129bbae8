import { chatUpdated } from '@rumfa/contract/chat/events';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import type { Tx } from '../../platform/runtime';
import { markTargetNotificationsRead } from '../notifications/mark-read';
import { lockThread, type ThreadKey } from './queries';
import type { ThreadRow } from './tables';

type ReadState = Pick<ThreadRow, 'unreadCount' | 'branchReadSequence' | 'customerReadSequence'>;

async function updateReadState(
  tx: Tx,
  thread: ThreadRow,
  changes: Partial<ReadState>,
): Promise<void> {
  await tx.db.updateTable('chatThreads').set(changes).where('id', '=', thread.id).execute();
  const payload = { ...thread, ...changes, threadId: thread.id };
  tellBranch(tx, chatUpdated, payload);
  tellMarketplace(tx, chatUpdated, payload);
}

/** Messages after `seenSequence` stay unread, and a read mark never moves back. */
export async function markReadByBranch(
  tx: Tx,
  key: ThreadKey,
  seenSequence: number,
): Promise<void> {
  const thread = await lockThread(tx, key);
  const branchReadSequence = Math.min(seenSequence, thread.lastSequence);
  if (branchReadSequence <= thread.branchReadSequence) return;

  const { unreadCount } = await tx.db
    .selectFrom('chatMessages')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('threadId', '=', thread.id)
    .where('sequence', '>', branchReadSequence)
    .where('sender', '=', 'customer')
    .executeTakeFirstOrThrow();
  await updateReadState(tx, thread, { branchReadSequence, unreadCount });
  if (unreadCount === 0) markTargetNotificationsRead(tx, 'message', thread.id);
}

export async function markReadByCustomer(
  tx: Tx,
  key: ThreadKey,
  seenSequence: number,
): Promise<void> {
  const thread = await lockThread(tx, key);
  const customerReadSequence = Math.min(seenSequence, thread.lastSequence);
  if (customerReadSequence > thread.customerReadSequence)
    await updateReadState(tx, thread, { customerReadSequence });
}

import type { ThreadQuery } from '@rumfa/contract/chat/endpoints';
import type { CustomerThreadQuery } from '@rumfa/contract/chat/marketplace-endpoints';
import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { MAX_UNREAD_COUNT } from '@rumfa/contract/core/unread-count';
import { sumBy } from 'es-toolkit';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Tables } from '../../platform/database';
import { mapPage, type PageOrder, paginate } from '../../platform/paging';
import type { Reader, Runtime, Tx } from '../../platform/runtime';
import { signPrivateUrl } from '../media/signed-urls';
import type { MessageRow, ThreadRow } from './tables';

/** `branchId` restricts the lookup to that branch. Only the marketplace API omits it. */
export interface ThreadKey {
  threadId: string;
  branchId?: string;
}

export type AuthoredMessage = MessageRow & { authorName: string | null };

type ThreadSelection = SelectQueryBuilder<Tables, 'chatThreads', ThreadRow>;

const MOST_RECENT_FIRST: PageOrder = { by: { lastMessageAt: instant, id }, direction: 'desc' };

function selectThread({ db }: Reader, { threadId, branchId }: ThreadKey): ThreadSelection {
  const thread = db.selectFrom('chatThreads').selectAll().where('id', '=', threadId);
  return branchId ? thread.where('branchId', '=', branchId) : thread;
}

export function readThread(reader: Reader, key: ThreadKey): Promise<ThreadRow> {
  return selectThread(reader, key).executeTakeFirstOrThrow(() => notFound('chat'));
}

export function lockThread(tx: Tx, key: ThreadKey): Promise<ThreadRow> {
  return selectThread(tx, key)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('chat'));
}

function selectNonEmptyThreads({ db }: Reader): ThreadSelection {
  return db.selectFrom('chatThreads').selectAll().where('lastMessageAt', 'is not', null);
}

export function listBranchThreads(
  reader: Reader,
  branchId: string,
  query: ThreadQuery,
): Promise<Paged<ThreadRow>> {
  let threads = selectNonEmptyThreads(reader).where('branchId', '=', branchId);
  if (query.filter === 'unread') threads = threads.where('unreadCount', '>', sql.lit(0));
  return paginate(threads, query, MOST_RECENT_FIRST);
}

export function listCustomerThreads(
  reader: Reader,
  query: CustomerThreadQuery,
): Promise<Paged<ThreadRow>> {
  let threads = selectNonEmptyThreads(reader).where('customerId', '=', query.customerId);
  if (query.branchId) threads = threads.where('branchId', '=', query.branchId);
  return paginate(threads, query, MOST_RECENT_FIRST);
}

export async function countUnreadMessages(reader: Reader, branchId: string): Promise<number> {
  const { items } = await listBranchThreads(reader, branchId, {
    filter: 'unread',
    limit: MAX_UNREAD_COUNT,
  });
  const unreadCount = sumBy(items, (thread) => thread.unreadCount);
  return Math.min(unreadCount, MAX_UNREAD_COUNT);
}

export function signImageUrl<Message extends MessageRow>(
  runtime: Runtime,
  message: Message,
): Message {
  return { ...message, imageUrl: message.imageUrl && signPrivateUrl(runtime, message.imageUrl) };
}

export async function listMessages(
  runtime: Runtime,
  key: ThreadKey,
  query: PageQuery,
): Promise<Paged<AuthoredMessage>> {
  const thread = await readThread(runtime, key);
  const messages = runtime.db
    .selectFrom('chatMessages')
    .leftJoin('users', 'users.id', 'chatMessages.authorId')
    .selectAll('chatMessages')
    .select('users.name as authorName')
    .where('threadId', '=', thread.id);
  const page = await paginate(messages, query, { by: { sequence: z.int32() }, direction: 'desc' });
  return mapPage(page, (message) => signImageUrl(runtime, message));
}

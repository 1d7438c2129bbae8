import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { unreadSummarySchema } from '../core/unread-count';
import { purchaseKeySchema } from '../marketplace/purchase';
import { chatMessageSchema, chatThreadSchema, newMessageSchema, readMarkSchema } from './schemas';

const threadQuery = pageQuery.extend({ filter: z.enum(['all', 'unread']).default('all') });
export type ThreadQuery = z.output<typeof threadQuery>;

export const chatEndpoints = defineEndpoints({
  chatSummary: {
    method: 'GET',
    path: '/branches/:branchId/chat-summary',
    access: 'chat',
    summary: 'Count the unread messages of a branch',
    response: unreadSummarySchema,
  },
  chatThreadList: {
    method: 'GET',
    path: '/branches/:branchId/chats',
    access: 'chat',
    summary: 'List the threads that have a message, most recent first',
    query: threadQuery,
    response: pageOf(chatThreadSchema),
  },
  chatThreadOpen: {
    method: 'POST',
    path: '/branches/:branchId/chats',
    access: 'chat',
    summary: 'Get or create the thread with the customer of an order or booking, and link the two',
    body: z.object({ purchase: purchaseKeySchema }),
    response: chatThreadSchema,
  },
  chatThreadDetail: {
    method: 'GET',
    path: '/branches/:branchId/chats/:threadId',
    access: 'chat',
    summary: 'Read a thread',
    response: chatThreadSchema,
  },
  chatMessageList: {
    method: 'GET',
    path: '/branches/:branchId/chats/:threadId/messages',
    access: 'chat',
    summary: "List a thread's messages, newest first",
    query: pageQuery,
    response: pageOf(chatMessageSchema),
  },
  chatMessageSend: {
    method: 'POST',
    path: '/branches/:branchId/chats/:threadId/messages',
    access: 'chat',
    summary: 'Send a message; equivalent to the socket event `chat:send`',
    body: newMessageSchema,
    response: chatMessageSchema,
  },
  chatThreadMarkRead: {
    method: 'POST',
    path: '/branches/:branchId/chats/:threadId/read',
    access: 'chat',
    summary: 'Mark messages as read; equivalent to the socket event `chat:read`',
    body: readMarkSchema,
    response: acknowledged,
  },
});

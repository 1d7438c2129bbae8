import type { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged, id } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { customerSchema } from '../marketplace/customer';
import { purchaseKeySchema } from '../marketplace/purchase';
import { mediaEndpoints } from '../media/endpoints';
import { chatMessageSchema, chatThreadSchema, newMessageSchema, readMarkSchema } from './schemas';

// Customers are not told the names of staff.
const customerMessageSchema = chatMessageSchema.omit({ authorName: true });

const newCustomerMessageSchema = newMessageSchema.safeExtend({
  branchId: id,
  customer: customerSchema,
  purchase: purchaseKeySchema
    .optional()
    .describe("Defaults to the customer's newest active order at the branch"),
});
export type NewCustomerMessage = z.infer<typeof newCustomerMessageSchema>;

const customerThreadQuery = pageQuery.extend({
  customerId: customerSchema.shape.id,
  branchId: id.optional(),
});
export type CustomerThreadQuery = z.output<typeof customerThreadQuery>;

export const customerChatEndpoints = defineEndpoints({
  customerPhotoUpload: {
    method: 'POST',
    path: '/marketplace/chat-photos',
    access: 'marketplace',
    summary: "Upload one private photo as multipart/form-data, for a message's `imageUrl`",
    response: mediaEndpoints.mediaUpload.response,
  },
  customerMessageSend: {
    method: 'POST',
    path: '/marketplace/messages',
    access: 'marketplace',
    summary: "Send a customer's message to a branch; the first one creates their thread",
    body: newCustomerMessageSchema,
    response: customerMessageSchema,
  },
  customerThreadList: {
    method: 'GET',
    path: '/marketplace/chats',
    access: 'marketplace',
    summary: "List a customer's threads, most recent first",
    query: customerThreadQuery,
    response: pageOf(chatThreadSchema.omit({ unreadCount: true })),
  },
  customerMessageList: {
    method: 'GET',
    path: '/marketplace/chats/:threadId/messages',
    access: 'marketplace',
    summary: "List a thread's messages, newest first",
    query: pageQuery,
    response: pageOf(customerMessageSchema),
  },
  customerThreadMarkRead: {
    method: 'POST',
    path: '/marketplace/chats/:threadId/read',
    access: 'marketplace',
    summary: 'Mark messages as read by the customer',
    body: readMarkSchema,
    response: acknowledged,
  },
});

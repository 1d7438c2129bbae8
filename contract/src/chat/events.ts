import { z } from 'zod';

import { acknowledged, id } from '../core/fields';
import { chatMessageSchema, newMessageSchema, readMarkSchema } from './schemas';

const threadKey = { branchId: id, threadId: id };

export const chatSend = {
  name: 'chat:send',
  access: 'chat',
  payload: newMessageSchema.safeExtend(threadKey),
  response: chatMessageSchema,
} as const;

export const chatRead = {
  name: 'chat:read',
  access: 'chat',
  payload: readMarkSchema.extend(threadKey),
  response: acknowledged,
} as const;

export const chatMessage = {
  name: 'chat:message',
  access: 'chat',
  payload: chatMessageSchema
    .pick({ id: true, sequence: true, sender: true, text: true })
    .extend({ ...threadKey, customerId: z.string(), hasImage: z.boolean() }),
} as const;

/** Emitted when either party's read mark advances. */
export const chatUpdated = {
  name: 'chat:updated',
  access: 'chat',
  payload: z.object({
    ...threadKey,
    customerId: z.string(),
    branchReadSequence: z.int(),
    customerReadSequence: z.int(),
  }),
} as const;

import { z } from 'zod';

import { id, instant, text } from '../core/fields';
import { purchaseLinkSchema } from '../marketplace/purchase';

export const MAX_MESSAGE_CHARACTERS = 2000;

/** All members of a branch write and read as one party. */
const chatPartySchema = z.enum(['customer', 'branch']);
export type ChatParty = z.infer<typeof chatPartySchema>;

export const chatThreadSchema = z.object({
  id,
  branchId: id,
  customerId: z.string(),
  customerName: z.string(),
  customerPhone: z.string().nullable(),
  purchase: purchaseLinkSchema.nullable().describe('The order or booking that was linked last'),
  lastSequence: z.int().describe('0 until the first message'),
  lastSender: chatPartySchema.nullable(),
  lastMessageAt: instant.nullable(),
  preview: z.string().describe('The start of the last message'),
  unreadCount: z.int().describe("The customer's messages that the branch has not read"),
  branchReadSequence: z.int(),
  customerReadSequence: z.int(),
});
export type ChatThread = z.input<typeof chatThreadSchema>;

export const chatMessageSchema = z.object({
  id,
  threadId: id,
  sequence: z.int().describe('The position in the thread, from 1'),
  sender: chatPartySchema,
  authorName: z.string().nullable().describe('The member who wrote for the branch'),
  text: z.string(),
  imageUrl: z.string().nullable().describe('A signed link that expires in one to two hours'),
  createdAt: instant,
});
export type ChatMessage = z.input<typeof chatMessageSchema>;

const privatePhotoUrlSchema = z
  .string()
  .regex(/^\/media\/private\/[\da-f-]{36}\.jpg$/, 'Upload the photo as a private photo first.');

export const newMessageSchema = z
  .object({
    id,
    text: text(MAX_MESSAGE_CHARACTERS).default(''),
    imageUrl: privatePhotoUrlSchema.optional(),
  })
  .refine((message) => message.text !== '' || message.imageUrl !== undefined, {
    path: ['text'],
    message: 'Write a message or add a photo.',
  });
export type NewMessage = z.infer<typeof newMessageSchema>;

export const readMarkSchema = z.object({
  sequence: z.int32().min(1).describe('The newest message that the reader has seen'),
});

import { randomUUID } from 'node:crypto';

import { chatEndpoints } from '@rumfa/contract/chat/endpoints';
import { customerChatEndpoints } from '@rumfa/contract/chat/marketplace-endpoints';
import type { ChatMessage, NewMessage } from '@rumfa/contract/chat/schemas';
import type { AnswerOf, InputOf } from '@rumfa/contract/core/endpoint';

import type { Call } from '../api-client';
import { LOCAL_SECRETS } from '../local-settings';
import { REGULAR_CUSTOMER } from './customer';
import { uploadFile } from './media';
import type { Merchant } from './merchant';

type SendEndpoint = typeof customerChatEndpoints.customerMessageSend;
type MessagePosition = Pick<ChatMessage, 'threadId' | 'sequence'>;

export function sendCustomerMessage(
  marketplace: Call,
  fields: { branchId: string } & Partial<InputOf<SendEndpoint>['body']>,
): Promise<AnswerOf<SendEndpoint>> {
  const body = { id: randomUUID(), customer: REGULAR_CUSTOMER, ...fields };
  return marketplace(customerChatEndpoints.customerMessageSend, { body });
}

export function sendBranchMessage(
  { call, branchId }: Merchant,
  threadId: string,
  fields: Partial<NewMessage>,
): Promise<ChatMessage> {
  return call(chatEndpoints.chatMessageSend, {
    branchId,
    threadId,
    body: { id: randomUUID(), ...fields },
  });
}

export async function markReadByCustomer(
  marketplace: Call,
  { threadId, sequence }: MessagePosition,
): Promise<void> {
  await marketplace(customerChatEndpoints.customerThreadMarkRead, { threadId, body: { sequence } });
}

export async function markReadByBranch(
  { call, branchId }: Merchant,
  { threadId, sequence }: MessagePosition,
): Promise<void> {
  await call(chatEndpoints.chatThreadMarkRead, { branchId, threadId, body: { sequence } });
}

export async function uploadCustomerPhoto(
  apiUrl: string,
  file: Uint8Array | string,
): Promise<string> {
  const target = { url: apiUrl, token: LOCAL_SECRETS.MARKETPLACE_API_KEY };
  const { url } = await uploadFile(target, customerChatEndpoints.customerPhotoUpload, {}, file);
  return url;
}

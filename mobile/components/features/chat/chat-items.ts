import type { ChatMessage } from '@rumfa/contract/chat/schemas';
import { lagosDate } from '@rumfa/contract/core/lagos-time';
import type { IMessage } from 'react-native-gifted-chat';

import type { OutgoingMessage } from '@/lib/chat/outbox';

export interface ChatItem extends IMessage {
  message: ChatMessage | OutgoingMessage;
  /** Set on the first message of each Lagos day. GiftedChat's own separators use the device's zone. */
  separatorDate: string | null;
}

export function isStoredMessage(message: ChatItem['message']): message is ChatMessage {
  return 'threadId' in message;
}

/** `messages` is ordered newest first. */
export function createChatItems(messages: ChatItem['message'][]): ChatItem[] {
  const dates = messages.map(({ createdAt }) => lagosDate(createdAt));
  return messages.map((message, index) => ({
    _id: message.id,
    text: message.text,
    createdAt: new Date(message.createdAt),
    user: { _id: isStoredMessage(message) ? message.sender : 'branch' },
    message,
    separatorDate: dates[index] === dates[index + 1] ? null : lagosDate(message.createdAt),
  }));
}

import type { ChatMessage } from '@rumfa/contract/chat/schemas';
import { lagosTime } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import { ChatBubble } from './ChatBubble';

const SENT_STATUS = { label: 'Sent', icon: 'checkmark' } as const;
const READ_STATUS = { label: 'Read', icon: 'checkmark-done' } as const;

interface StoredMessageRowProps {
  message: ChatMessage;
  customerReadSequence: number;
  onViewPhoto(uri: string): void;
}

export function StoredMessageRow({
  message,
  customerReadSequence,
  onViewPhoto,
}: StoredMessageRowProps): ReactNode {
  const time = lagosTime(message.createdAt);
  const authorFirstName = message.authorName?.split(' ')[0];
  const status = message.sequence <= customerReadSequence ? READ_STATUS : SENT_STATUS;
  return (
    <ChatBubble
      sender={message.sender}
      text={message.text}
      photoUri={message.imageUrl}
      caption={authorFirstName ? `${authorFirstName} · ${time}` : time}
      status={message.sender === 'branch' ? status : undefined}
      onViewPhoto={onViewPhoto}
    />
  );
}

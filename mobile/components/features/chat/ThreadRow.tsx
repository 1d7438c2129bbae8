import type { ChatThread } from '@rumfa/contract/chat/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { NoticeRow } from '@/components/ui/NoticeRow';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/use-draft';
import { getOutboxDraftKey, type OutgoingMessage } from '@/lib/chat/outbox';
import { formatListTime } from '@/lib/format-list-time';

export function ThreadRow({ thread, now }: { thread: ChatThread; now: number }): ReactNode {
  const { id, customerName, preview, purchase, unreadCount, lastSender, lastMessageAt } = thread;
  const outbox = useDraft<OutgoingMessage[]>(getOutboxDraftKey(id));
  const hasUnsentMessage = outbox.value?.some(({ sequence }) => sequence === undefined);
  return (
    <NoticeRow
      leading={<InitialsDisc name={customerName} tone={unreadCount > 0 ? 'brand' : 'neutral'} />}
      title={customerName}
      time={formatListTime(lastMessageAt ?? now, now)}
      message={lastSender === 'branch' ? `You: ${preview}` : preview}
      messageLineCount={1}
      unread={unreadCount}
      onPress={() => router.push(`/chats/${id}`)}
    >
      {purchase && (
        <Text variant="caption" numberOfLines={1}>
          {purchase.label}
        </Text>
      )}
      {hasUnsentMessage && (
        <Text variant="label" color="bad">
          Your reply is not sent yet
        </Text>
      )}
    </NoticeRow>
  );
}

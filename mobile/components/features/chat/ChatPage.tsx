import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CallButton } from '@/components/shared/CallButton';
import { FallbackPage } from '@/components/shared/FallbackPage';
import { StackPage } from '@/components/shared/StackPage';
import { Button } from '@/components/ui/Button';
import { useWorkplace } from '@/hooks/use-workplace';
import { useChatMessageList, useChatThreadDetail } from '@/lib/endpoints/chat';
import { getSaleHref } from '@/lib/sale-href';

import { Conversation } from './Conversation';

export function ChatPage({ threadId }: { threadId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const threadQuery = useChatThreadDetail({ branchId, threadId });
  const messagesQuery = useChatMessageList({ branchId, threadId, query: {} });
  const thread = threadQuery.data;

  if (!thread || !messagesQuery.data) {
    return (
      <FallbackPage
        title={thread?.customerName ?? 'Chat'}
        query={thread ? messagesQuery : threadQuery}
      />
    );
  }
  const { customerName, customerPhone, purchase } = thread;
  return (
    <StackPage
      title={customerName}
      action={<CallButton name={customerName} phone={customerPhone} fill="white" />}
    >
      {purchase && (
        <Button
          label={purchase.label}
          icon={purchase.type === 'order' ? 'receipt-outline' : 'calendar-outline'}
          shape="compactPill"
          fill="white"
          className="mb-2 max-w-[90%] self-center"
          onPress={() => router.push(getSaleHref(purchase.type, purchase.id))}
        />
      )}
      <Conversation thread={thread} messagesQuery={messagesQuery} />
    </StackPage>
  );
}

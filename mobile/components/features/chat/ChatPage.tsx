import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CallButton } from '@/components/shared/CallButton';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { Button } from '@/components/ui/Button';
import { useWorkplace } from '@/hooks/use-workplace';
import { useChatMessageList, useChatThreadDetail } from '@/lib/endpoints/chat';
import { getPurchaseHref } from '@/lib/purchase-href';

import { Conversation } from './Conversation';

export function ChatPage({ threadId }: { threadId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const threadQuery = useChatThreadDetail({ branchId, threadId });
  const messagesQuery = useChatMessageList({ branchId, threadId, query: {} });
  const thread = threadQuery.data;

  if (!thread || !messagesQuery.data) {
    return (
      <StackPage title={thread?.customerName ?? 'Chat'}>
        <QueryFallback query={thread ? messagesQuery : threadQuery} />
      </StackPage>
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
          onPress={() => router.push(getPurchaseHref(purchase))}
        />
      )}
      <Conversation thread={thread} messagesQuery={messagesQuery} />
    </StackPage>
  );
}

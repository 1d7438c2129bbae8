import type { ThreadQuery } from '@rumfa/contract/chat/endpoints';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/shared/PagedList';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { IconButton } from '@/components/ui/IconButton';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { TabPage } from '@/components/ui/TabPage';
import { useServerTime } from '@/hooks/use-server-time';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { useChatThreadList } from '@/lib/endpoints/chat';

import { ThreadRow } from './ThreadRow';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
] as const;

const EMPTY_STATES: Record<ThreadQuery['filter'], StatusMessageProps> = {
  all: {
    icon: 'chatbubbles-outline',
    title: 'No chats yet',
    message: 'Messages from customers arrive here. To write first, open their order or booking.',
  },
  unread: {
    icon: 'checkmark-done-outline',
    title: 'All caught up',
    message: 'Every message has been read.',
  },
};

export function InboxPage(): ReactNode {
  const { branchId, branchName } = useWorkplace();
  const canSeeReviews = usePermission('reviews');
  const now = useServerTime();
  const [filter, setFilter] = useState<ThreadQuery['filter']>('all');
  const threadsQuery = useChatThreadList({ branchId, query: { filter } });

  return (
    <TabPage
      overline={branchName}
      title="Inbox"
      actions={
        canSeeReviews && (
          <IconButton icon="star-outline" label="Reviews" onPress={() => router.push('/reviews')} />
        )
      }
    >
      <ChipTabs
        label="Chats to show"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        key={filter}
        query={threadsQuery}
        emptyState={EMPTY_STATES[filter]}
        renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
      />
    </TabPage>
  );
}

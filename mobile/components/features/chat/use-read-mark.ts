import type { ChatMessage, ChatThread } from '@rumfa/contract/chat/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { markThreadRead } from '@/lib/chat/chat-requests';
import { useAppDispatch } from '@/lib/store/store-hooks';

/** Marks the thread as read through `newestMessage` while the page is visible. */
export function useReadMark(
  { id: threadId, branchId, unreadCount, branchReadSequence }: ChatThread,
  newestMessage: ChatMessage | undefined,
): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const sequence = newestMessage?.sequence ?? 0;
  const shouldMark =
    isFocused && isForeground && isOnline && unreadCount > 0 && sequence > branchReadSequence;

  useEffect(() => {
    if (shouldMark) void dispatch(markThreadRead({ branchId, threadId }, sequence));
  }, [dispatch, shouldMark, branchId, threadId, sequence]);
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatPage } from '@/components/features/chat/ChatPage';

export default function ChatRoute(): ReactNode {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return <ChatPage threadId={threadId} />;
}

import type { ChatMessage } from '@rumfa/contract/chat/schemas';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PagedQueryState } from '@/lib/store/define-paged-query';

import type { ChatItem } from './chat-items';
import { DaySeparator } from './DaySeparator';

disableMaintenanceNotice();

/**
 * The header and banners vary in height, so the view measures its own position. The default
 * behaviour translates the view, which would skew a measurement taken while the keyboard is open.
 */
const KEYBOARD_AVOIDANCE = {
  behavior: 'padding',
  automaticOffset: true,
  keyboardVerticalOffset: 0,
} as const;

const LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingVertical: 4 },
  // Android cannot select text in the rows of a list that clips them.
  removeClippedSubviews: false,
};

export type MessageListRef = NonNullable<
  ComponentProps<typeof GiftedChat<ChatItem>>['messagesContainerRef']
>;

interface MessageListProps {
  listRef: MessageListRef;
  items: ChatItem[];
  query: PagedQueryState<ChatMessage>;
  composer: ReactNode;
  renderMessage(message: ChatItem['message']): ReactNode;
}

function EmptyState(): ReactNode {
  return (
    <View className="absolute inset-0 justify-center overflow-hidden">
      <StatusMessage
        icon="chatbubble-ellipses-outline"
        title="No messages yet"
        message="The customer gets what you write in their marketplace app."
      />
    </View>
  );
}

export function MessageList({
  listRef,
  items,
  query,
  composer,
  renderMessage,
}: MessageListProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <GiftedChat<ChatItem>
      messagesContainerRef={listRef}
      messages={items}
      user={{ _id: 'branch' }}
      colorScheme="light"
      disableKeyboardProvider
      keyboardAvoidingViewProps={KEYBOARD_AVOIDANCE}
      listProps={LIST_PROPS}
      isDayAnimationEnabled={false}
      renderDay={() => null}
      renderTypingIndicator={() => null}
      renderInputToolbar={() => composer}
      renderMessage={({ currentMessage: { message, separatorDate } }) => (
        <View className="pt-1.5">
          {separatorDate !== null && <DaySeparator date={separatorDate} />}
          {renderMessage(message)}
        </View>
      )}
      // The output of renderChatEmpty is drawn upside down. The footer is outside the inverted list.
      renderChatFooter={() => items.length === 0 && <EmptyState />}
      loadEarlierMessagesProps={{
        isAvailable: query.hasNextPage,
        isLoading: query.isFetching,
        isInfiniteScrollEnabled: isOnline,
        onPress: query.fetchNextPage,
      }}
      renderLoadEarlier={({ isLoading }) => (
        <Button
          label="Earlier messages"
          shape="compactPill"
          fill="white"
          className="self-center"
          isLoading={isLoading}
          disabled={!isOnline}
          onPress={query.fetchNextPage}
        />
      )}
    />
  );
}

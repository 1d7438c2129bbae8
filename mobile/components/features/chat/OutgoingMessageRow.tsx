import { lagosTime } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { chatMessageDelivery, type OutgoingMessage } from '@/lib/chat/outbox';

import { ChatBubble } from './ChatBubble';

interface OutgoingMessageRowProps {
  message: OutgoingMessage;
  onRetry(message: OutgoingMessage): void;
  onDelete(message: OutgoingMessage): void;
  onViewPhoto(uri: string): void;
}

function describeProgress({ uploadProgress = 1 }: OutgoingMessage): string {
  return uploadProgress < 1 ? `Sending ${Math.round(uploadProgress * 100)}%` : 'Sending';
}

export function OutgoingMessageRow({
  message,
  onRetry,
  onDelete,
  onViewPhoto,
}: OutgoingMessageRowProps): ReactNode {
  const [, { isLoading, error }] = chatMessageDelivery.useMutation({ fixedCacheKey: message.id });
  const hasFailed = !isLoading && message.sequence === undefined;
  return (
    <View className="gap-1.5">
      <ChatBubble
        sender="branch"
        text={message.text}
        photoUri={message.photoUri}
        caption={lagosTime(message.createdAt)}
        status={
          hasFailed
            ? { label: 'Not sent', icon: 'alert-circle' }
            : { label: describeProgress(message), icon: 'time-outline' }
        }
        onViewPhoto={onViewPhoto}
      />
      {hasFailed && (
        <View className="max-w-[84%] items-end gap-1.5 self-end pb-1">
          <Text variant="caption" color="bad" className="text-right">
            {error?.message ?? 'This message did not go through.'}
          </Text>
          <View className="flex-row gap-2">
            <Button
              label="Delete"
              shape="compactPill"
              fill="white"
              onPress={() => onDelete(message)}
            />
            <MutationButton label="Retry" shape="compactPill" onPress={() => onRetry(message)} />
          </View>
        </View>
      )}
    </View>
  );
}

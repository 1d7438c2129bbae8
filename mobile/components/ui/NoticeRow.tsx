import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatCount } from './CountBadge';
import { Text } from './Text';

interface NoticeRowProps {
  leading: ReactNode;
  title: string;
  time: string;
  message: string;
  messageLineCount: number;
  /** A number shows as a count, and true as a dot. */
  unread: number | boolean;
  /** Extra content under the message. */
  children?: ReactNode;
  onPress(): void;
}

function UnreadMarker({ unread }: Pick<NoticeRowProps, 'unread'>): ReactNode {
  const isCount = typeof unread === 'number';
  return (
    <View
      role="img"
      aria-label={isCount ? `${unread} unread` : 'Unread'}
      className={clsx(
        'items-center rounded-full bg-ink',
        isCount ? 'min-w-[22px] px-1.5 py-[3px]' : 'mt-1.5 h-2.5 w-2.5',
      )}
    >
      {isCount && (
        <Text variant="badge" color="paper">
          {formatCount(unread)}
        </Text>
      )}
    </View>
  );
}

/** A list row for an item that has an arrival time and can be unread. */
export function NoticeRow({
  leading,
  title,
  time,
  message,
  messageLineCount,
  unread,
  children,
  onPress,
}: NoticeRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row gap-3 rounded-22 bg-paper p-4 active:opacity-60"
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="caption">{time}</Text>
        </View>
        <View className="flex-row items-start gap-3">
          <Text
            color={unread ? 'ink' : 'ink-quiet'}
            numberOfLines={messageLineCount}
            className="min-w-0 flex-1"
          >
            {message}
          </Text>
          {unread ? <UnreadMarker unread={unread} /> : null}
        </View>
        {children}
      </View>
    </Pressable>
  );
}

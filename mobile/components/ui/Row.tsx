import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface RowProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  /** Non-interactive content at the right, inside the pressable area. */
  trailing?: ReactNode;
  /** A control at the right. It is a sibling of the pressable area, so screen readers reach both. */
  control?: ReactNode;
  /** Extra content under the caption. */
  children?: ReactNode;
  onPress?(): void;
}

const CONTENT_CLASSES = 'min-h-[72px] flex-1 flex-row items-center gap-3 py-3.5 pl-4';

/** A white list row: the base of item, link and notice rows. */
export function Row({
  title,
  caption,
  leading,
  trailing,
  control,
  children,
  onPress,
}: RowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={3}>
            {caption}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <View className="flex-row items-center gap-3 rounded-22 bg-paper pr-4">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={clsx(CONTENT_CLASSES, 'active:opacity-60')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {control}
    </View>
  );
}

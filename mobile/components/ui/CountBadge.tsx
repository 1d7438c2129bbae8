import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

export function formatCount(count: number): string {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

/** Hidden from screen readers: the control that it decorates includes the count in its label. */
export function CountBadge({ count, className }: { count: number; className: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'absolute min-w-[20px] items-center rounded-full border-2 border-paper bg-ink px-1 py-px',
        className,
      )}
    >
      <Text variant="tabLabel" color="paper" maxFontSizeMultiplier={1.2}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

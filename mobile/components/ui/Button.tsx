import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { type GlyphName, Icon } from './Icon';
import { Loader } from './Loader';
import { Text, type TextVariant } from './Text';

const SHAPES = {
  /** For sign-in and sheets. */
  pill: { classes: 'min-h-[52px] rounded-full px-5', textVariant: 'heading' },
  /** For a page's pinned footer. */
  block: { classes: 'min-h-[56px] rounded-16 px-4', textVariant: 'heading' },
  /** For use inside a card. */
  compact: { classes: 'min-h-[44px] rounded-12 px-3', textVariant: 'strong' },
  compactPill: { classes: 'min-h-[44px] rounded-full px-5', textVariant: 'strong' },
} satisfies Record<string, { classes: string; textVariant: TextVariant }>;

const FILLS = {
  brand: { classes: 'bg-brand', foreground: 'ink' },
  dark: { classes: 'bg-ink', foreground: 'paper' },
  grey: { classes: 'bg-canvas', foreground: 'ink' },
  white: { classes: 'bg-paper', foreground: 'ink' },
  danger: { classes: 'bg-bad', foreground: 'paper' },
  dangerSoft: { classes: 'bg-bad-soft', foreground: 'bad' },
  none: { classes: 'bg-transparent', foreground: 'ink' },
  noneOnDark: { classes: 'bg-transparent', foreground: 'paper' },
} satisfies Record<string, { classes: string; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, when several buttons on a page share a label. */
  accessibleLabel?: string;
  shape?: keyof typeof SHAPES;
  fill?: keyof typeof FILLS;
  icon?: GlyphName;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  accessibleLabel,
  shape = 'pill',
  fill = 'brand',
  icon,
  isLoading = false,
  disabled = false,
  className,
  onPress,
}: ButtonProps): ReactNode {
  const { foreground } = FILLS[fill];
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center py-2 active:opacity-70',
        SHAPES[shape].classes,
        FILLS[fill].classes,
        disabled && 'opacity-40',
        className,
      )}
    >
      <View className={clsx('max-w-full flex-row items-center gap-2', isLoading && 'opacity-0')}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text variant={SHAPES[shape].textVariant} color={foreground} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isLoading && (
        <View className="absolute inset-0 items-center justify-center">
          <Loader color={foreground} />
        </View>
      )}
    </Pressable>
  );
}

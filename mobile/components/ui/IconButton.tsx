import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { CountBadge } from './CountBadge';
import { type GlyphName, Icon } from './Icon';

const FILL_CLASSES = {
  white: 'bg-paper',
  grey: 'bg-canvas',
  brand: 'bg-brand',
  onDark: 'bg-night-edge',
};

export interface IconButtonProps {
  icon: GlyphName;
  label: string;
  fill?: keyof typeof FILL_CLASSES;
  count?: number;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  fill = 'white',
  count = 0,
  disabled = false,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        FILL_CLASSES[fill],
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} color={fill === 'onDark' ? 'paper' : 'ink'} />
      <CountBadge count={count} className="-right-1 -top-1" />
    </Pressable>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface ChipProps {
  role: 'radio' | 'checkbox' | 'tab';
  label: string;
  count?: number;
  isSelected: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Chip({
  role,
  label,
  count = 0,
  isSelected,
  disabled = false,
  onPress,
}: ChipProps): ReactNode {
  const selectionProps =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    // The padding extends the 40-point pill to a 44-point touch target.
    <Pressable
      role={role}
      {...selectionProps}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx('max-w-full py-0.5 active:opacity-70', disabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'min-h-[40px] min-w-[54px] items-center justify-center rounded-full border px-4 py-1',
          isSelected ? 'border-ink bg-ink' : 'border-edge bg-paper',
        )}
      >
        <Text variant="chip" color={isSelected ? 'paper' : 'ink'}>
          {count > 0 ? `${label} ${count}` : label}
        </Text>
      </View>
    </Pressable>
  );
}

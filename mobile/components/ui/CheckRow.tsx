import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const INDICATOR_CLASSES = { checkbox: 'rounded-[8px]', radio: 'rounded-full' };

interface CheckRowProps {
  role?: keyof typeof INDICATOR_CLASSES;
  label: string;
  caption?: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function CheckRow({
  role = 'checkbox',
  label,
  caption,
  isChecked,
  disabled = false,
  onPress,
}: CheckRowProps): ReactNode {
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={handlePress}
      className={clsx(
        'min-h-[48px] flex-row items-center gap-3 py-1 active:opacity-60',
        disabled && 'opacity-40',
      )}
    >
      <View
        className={clsx(
          'h-7 w-7 items-center justify-center border-2',
          INDICATOR_CLASSES[role],
          isChecked ? 'border-ink bg-ink' : 'border-field-edge bg-paper',
        )}
      >
        {isChecked && <Icon name="checkmark" size={18} color="brand" />}
      </View>
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </Pressable>
  );
}

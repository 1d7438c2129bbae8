import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SPRING } from '@/constants/theme';

export interface ToggleProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, disabled = false, onChange }: ToggleProps): ReactNode {
  function handlePress(): void {
    void selectionAsync();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      className={clsx('h-11 justify-center active:opacity-70', disabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'h-8 w-[52px] items-start justify-center rounded-full px-[3px]',
          value ? 'bg-good' : 'bg-field-edge',
        )}
      >
        <MotiView
          animate={{ translateX: value ? 20 : 0 }}
          transition={{ type: 'spring', ...SPRING }}
        >
          <View className="h-[26px] w-[26px] rounded-full bg-paper" />
        </MotiView>
      </View>
    </Pressable>
  );
}

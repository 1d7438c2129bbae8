import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ChoiceProps } from './ChipGroup';
import { Text } from './Text';

const TRACK_CLASSES = { white: 'bg-paper', grey: 'bg-canvas' };

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  track = 'white',
}: ChoiceProps<Value> & { track?: keyof typeof TRACK_CLASSES }): ReactNode {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={clsx('flex-row rounded-16 p-1', TRACK_CLASSES[track])}
    >
      {options.map((option) => (
        <Pressable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={clsx(
            'min-h-[44px] flex-1 items-center justify-center rounded-12 p-1 active:opacity-70',
            option.value === value ? 'bg-brand' : 'bg-transparent',
          )}
        >
          <Text variant="strong" className="text-center">
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

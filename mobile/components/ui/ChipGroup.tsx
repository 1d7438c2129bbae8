import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number; disabled?: boolean }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice among chips that wrap onto several lines. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<Value> & { className?: string }): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row flex-wrap gap-x-2 gap-y-1', className)}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

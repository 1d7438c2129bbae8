import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BareInput } from './BareInput';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  unit?: string;
  value: number;
  /** `min` and `max` bound the buttons only. The caller validates a typed value. */
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  unit,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactNode {
  function addToValue(delta: number): void {
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View className="flex-row items-center gap-3 self-center rounded-full bg-canvas p-1.5">
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => addToValue(-step)}
      />
      <View className="flex-row items-center">
        <BareInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={4}
          maxFontSizeMultiplier={1.2}
          value={String(value)}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
          className="min-h-[44px] w-16 text-center font-900 text-[24px]"
        />
        {unit ? (
          <Text variant="section" className="pr-3">
            {unit}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => addToValue(step)}
      />
    </View>
  );
}

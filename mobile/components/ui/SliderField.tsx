import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SliderFieldProps {
  /** Names the controls for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue(value: number): string;
  onChange(value: number): void;
}

/** An integer slider under its value, with buttons for single steps. */
export function SliderField({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
}: SliderFieldProps): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          fill="grey"
          disabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <Text
          variant="amount"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1 text-center"
        >
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          fill="grey"
          disabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        // The native component does not translate aria props, as a core View does.
        accessibilityLabel={label}
        accessibilityValue={{ text: formatValue(value) }}
        tapToSeek
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        minimumTrackTintColor={COLORS.brand}
        maximumTrackTintColor={COLORS['night-quiet']}
        thumbTintColor={COLORS.ink}
        style={{ height: 44 }}
        onValueChange={(newValue) => onChange(Math.round(newValue))}
      />
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption">{formatValue(min)}</Text>
        <Text variant="caption">{formatValue(max)}</Text>
      </View>
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { type GlyphName, Icon } from './Icon';
import { Text } from './Text';

interface PickerFieldProps extends FieldFrameProps {
  displayValue: string | undefined;
  icon?: GlyphName;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  displayValue,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${displayValue ?? 'choose'}`}
        onPress={() => onPress()}
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2 rounded-16 border bg-paper px-4 py-2 active:opacity-60',
          frameProps.error ? 'border-bad' : 'border-field-edge',
        )}
      >
        <Text variant="lead" color={displayValue ? 'ink' : 'ink-quiet'} className="flex-1">
          {displayValue ?? 'Choose'}
        </Text>
        <Icon name={icon} size={18} />
      </Pressable>
    </FieldFrame>
  );
}

import { CODE_LENGTH } from '@rumfa/contract/identity/schemas';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeEntryProps {
  value: string;
  error?: string;
  onChange(digits: string): void;
}

export function CodeEntry({ value, error, onChange }: CodeEntryProps): ReactNode {
  const idleBorderClass = error ? 'border border-bad' : 'border border-field-edge';
  return (
    <FieldFrame label={LABEL} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-14 flex-1 items-center justify-center rounded-16 bg-paper',
                index === value.length ? 'border-2 border-ink' : idleBorderClass,
              )}
            >
              <Text variant="section">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          // iOS ignores touches, and therefore paste, on a view with an opacity of 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </FieldFrame>
  );
}

import { clsx } from 'clsx';
import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput } from 'react-native';

import { COLORS } from '@/constants/theme';

import { MAX_FONT_SCALE } from './Text';

/** A text input in the app's colours. Its container draws the border and the focus state. */
export function BareInput({
  className,
  ...props
}: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS['field-edge']}
      cursorColor={COLORS.ink}
      className={clsx('min-w-0 text-ink web:outline-none', className)}
      {...props}
    />
  );
}

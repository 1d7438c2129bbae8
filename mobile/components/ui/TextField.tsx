import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { type TextInput, type TextInputProps, View } from 'react-native';

import { BareInput } from './BareInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { type GlyphName, Icon } from './Icon';
import { Text } from './Text';

const SHAPE_CLASSES = { box: 'rounded-16', pill: 'rounded-full' };

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  shape?: keyof typeof SHAPE_CLASSES;
  icon?: GlyphName;
  prefix?: string;
  suffix?: string;
  onBlur?(): void;
}

export function TextField({
  label,
  hint,
  error,
  shape = 'box',
  icon,
  prefix,
  suffix,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-ink' : 'border-field-edge';

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        className={clsx(
          'flex-row items-center gap-2 bg-paper',
          SHAPE_CLASSES[shape],
          isFocused ? 'border-2 px-[15px]' : 'border px-4 py-px',
          error ? 'border-bad' : validBorderClass,
        )}
      >
        {icon && <Icon name={icon} size={18} />}
        {prefix ? (
          <Text variant="lead" color="ink-quiet">
            {prefix}
          </Text>
        ) : null}
        <BareInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'flex-1 font-400 text-[16px]',
            inputProps.multiline ? 'min-h-[96px] py-3' : 'min-h-[48px]',
          )}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {suffix ? <Text color="ink-quiet">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}

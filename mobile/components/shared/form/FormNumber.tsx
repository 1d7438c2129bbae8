import { formatAmount, parseNaira } from '@rumfa/contract/core/money';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import type { FieldBinding } from './FormText';

interface NumberFormat {
  parseText(text: string): number;
  formatValue(value: number): string;
  fieldProps: Partial<TextFieldProps>;
}

const NUMBER_FORMATS = {
  integer: {
    parseText: (text) => Number(text.replace(/[, ](?=\d{3}\b)/g, '')),
    formatValue: String,
    fieldProps: { inputMode: 'numeric' },
  },
  /** The user types naira and the form holds kobo. */
  naira: {
    parseText: (text) => parseNaira(text) ?? NaN,
    formatValue: formatAmount,
    fieldProps: { inputMode: 'decimal', prefix: '₦' },
  },
} satisfies Record<string, NumberFormat>;

type FormNumberProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  TextFieldProps & { format: keyof typeof NUMBER_FORMATS };

/** Stores null for empty text, and NaN for text that does not parse so that the schema rejects it. */
export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  format,
  ...fieldProps
}: FormNumberProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { parseText, formatValue, fieldProps: formatFieldProps } = NUMBER_FORMATS[format];
  const [typedText, setTypedText] = useState('');

  function parseOptionalText(text: string): number | null {
    return text.trim() === '' ? null : parseText(text);
  }

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseOptionalText(text));
  }

  // The typed text is kept as typed until the form's value is set from outside.
  const formattedValue = Number.isFinite(value) ? formatValue(value) : '';
  const displayText = Object.is(parseOptionalText(typedText), value) ? typedText : formattedValue;

  return (
    <TextField
      {...formatFieldProps}
      {...fieldProps}
      value={displayText}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

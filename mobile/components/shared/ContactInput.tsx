import type { ReactNode } from 'react';

import { Segments } from '@/components/ui/Segments';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { Channel, ContactInputState } from '@/hooks/use-contact-input';

const CHANNEL_OPTIONS = [
  { value: 'phone', label: 'Phone' },
  { value: 'email', label: 'E-mail' },
] as const;

const CHANNEL_FIELD_PROPS: Record<Channel, TextFieldProps> = {
  phone: {
    label: 'Phone number',
    icon: 'call-outline',
    inputMode: 'tel',
    autoComplete: 'tel',
    placeholder: '0803 123 4567',
  },
  email: {
    label: 'E-mail address',
    icon: 'mail-outline',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    placeholder: 'ada@example.com',
  },
};

/** A phone number or an e-mail address. Phone is offered only when the server can send SMS. */
export function ContactInput({
  state,
  ...fieldProps
}: { state: ContactInputState } & Partial<TextFieldProps>): ReactNode {
  return (
    <>
      {state.isSmsAvailable && (
        <Segments
          label="Contact by"
          track="grey"
          options={CHANNEL_OPTIONS}
          value={state.channel}
          onChange={state.selectChannel}
        />
      )}
      <TextField
        key={state.channel}
        {...CHANNEL_FIELD_PROPS[state.channel]}
        {...fieldProps}
        autoCorrect={false}
        value={state.text}
        onChangeText={state.changeText}
        error={state.error}
      />
    </>
  );
}

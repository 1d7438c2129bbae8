import { type Contact, email, phone } from '@rumfa/contract/core/contact';
import { type ReactNode, useState } from 'react';

import { Segments } from '@/components/ui/Segments';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useSignInOptions } from '@/lib/endpoints/identity';

type Channel = 'phone' | 'email';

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

interface ContactInputState {
  channel: Channel;
  isSmsAvailable: boolean;
  text: string;
  error: string | undefined;
  selectChannel(channel: Channel): void;
  changeText(text: string): void;
  setError(message: string): void;
  /** Returns the normalised contact, or shows the validation error and returns null. */
  parseContact(): Contact | null;
}

export function useContactInput(): ContactInputState {
  const isSmsAvailable = useSignInOptions({}).data?.sms ?? true;
  const [selectedChannel, setSelectedChannel] = useState<Channel>('phone');
  const [textByChannel, setTextByChannel] = useState({ phone: '', email: '' });
  const [error, setError] = useState<string>();
  const channel = isSmsAvailable ? selectedChannel : 'email';

  return {
    channel,
    isSmsAvailable,
    text: textByChannel[channel],
    error,
    setError,
    selectChannel(newChannel) {
      setSelectedChannel(newChannel);
      setError(undefined);
    },
    changeText(text) {
      setTextByChannel({ ...textByChannel, [channel]: text });
      setError(undefined);
    },
    parseContact() {
      const parsed = (channel === 'phone' ? phone : email).safeParse(textByChannel[channel]);
      setError(parsed.error?.issues[0]?.message);
      if (!parsed.success) return null;
      return channel === 'phone' ? { phone: parsed.data } : { email: parsed.data };
    },
  };
}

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

import { type Contact, email, phone } from '@rumfa/contract/core/contact';
import { useState } from 'react';

import { useSignInOptions } from '@/lib/endpoints/identity';

export type Channel = 'phone' | 'email';

export interface ContactInputState {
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

import { formatPhone } from '@rumfa/contract/core/contact';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ContactInput } from '@/components/shared/ContactInput';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useContactInput } from '@/hooks/use-contact-input';
import { useCodeRequest } from '@/lib/endpoints/identity';

export function ContactForm(): ReactNode {
  const contactInput = useContactInput();
  const codeRequest = useCodeRequest();

  async function requestCode(): Promise<void> {
    const contact = contactInput.parseContact();
    if (!contact) return;
    const challenge = await codeRequest.mutate({ body: contact }, ({ message }) =>
      contactInput.setError(message),
    );
    if (!challenge) return;
    const recipient = 'phone' in contact ? formatPhone(contact.phone) : contact.email;
    router.push({
      pathname: '/auth/code',
      params: { challengeId: challenge.challengeId, recipient },
    });
  }

  return (
    <Card>
      <ContactInput
        state={contactInput}
        shape="pill"
        enterKeyHint="send"
        onSubmitEditing={requestCode}
      />
      <Button
        label="Send code"
        className="mt-1"
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
    </Card>
  );
}

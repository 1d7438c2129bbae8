import {
  formatAddress,
  getUserAddress,
  parseAddress,
} from '@rumfa/contract/identity/contact-address';
import type { CodeAnswer } from '@rumfa/contract/identity/schemas';
import { type ReactNode, useState } from 'react';

import { CodeForm } from '@/components/shared/CodeForm';
import { MutationButton } from '@/components/shared/MutationButton';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-workplace';
import type { RequestError } from '@/lib/backend/request-errors';
import { useCodeConfirm, useCodeRequest } from '@/lib/endpoints/identity';

const NO_BREAK_SPACE = '\u00a0';

/** Sends a one-time code to the signed-in user and confirms the session with it. */
export function CodeStep({ onConfirmed }: { onConfirmed(): void }): ReactNode {
  const address = getUserAddress(useAccount().user);
  const codeRequest = useCodeRequest();
  const codeConfirm = useCodeConfirm();
  const [challengeId, setChallengeId] = useState<string>();
  const recipient = formatAddress(address).replaceAll(' ', NO_BREAK_SPACE);

  async function requestCode(): Promise<void> {
    const challenge = await codeRequest.mutate({ body: parseAddress(address) });
    setChallengeId(challenge?.challengeId);
  }

  async function confirmCode(
    answer: CodeAnswer,
    onError: (error: RequestError) => void,
  ): Promise<void> {
    if (await codeConfirm.mutate({ body: answer }, onError)) onConfirmed();
  }

  if (!challengeId) {
    return (
      <>
        <Text variant="lead" className="text-center">
          To keep your money safe, a new bank account needs a code sent to {recipient}.
        </Text>
        <MutationButton label="Send code" isLoading={codeRequest.isPending} onPress={requestCode} />
      </>
    );
  }
  return (
    <>
      <Text variant="lead" className="text-center">
        Enter the code that we sent to {recipient}.
      </Text>
      <CodeForm
        initialChallengeId={challengeId}
        isSubmitting={codeConfirm.isPending}
        onSubmit={confirmCode}
      />
    </>
  );
}

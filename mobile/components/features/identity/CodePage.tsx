import type { CodeAnswer } from '@rumfa/contract/identity/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeForm } from '@/components/shared/CodeForm';
import { OnboardingStep } from '@/components/shared/OnboardingStep';
import type { RequestError } from '@/lib/backend/request-errors';
import { useCodeVerify } from '@/lib/endpoints/identity';
import { startSession } from '@/lib/store/session-slice';
import { useAppDispatch } from '@/lib/store/store-hooks';

export function CodePage({
  challengeId,
  recipient,
}: {
  challengeId: string;
  recipient: string;
}): ReactNode {
  const dispatch = useAppDispatch();
  const codeVerify = useCodeVerify();

  async function verifyCode(
    answer: CodeAnswer,
    onError: (error: RequestError) => void,
  ): Promise<void> {
    const session = await codeVerify.mutate({ body: answer }, onError);
    if (session) dispatch(startSession({ token: session.token, userId: session.user.id }));
  }

  return (
    <OnboardingStep
      title="Enter your code"
      subtitle={`We sent it to ${recipient}.`}
      onBack={() => router.dismissTo('/auth')}
    >
      <CodeForm
        initialChallengeId={challengeId}
        isSubmitting={codeVerify.isPending}
        onSubmit={verifyCode}
      />
    </OnboardingStep>
  );
}

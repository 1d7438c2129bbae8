import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { CODE_LENGTH, type CodeAnswer } from '@rumfa/contract/identity/schemas';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CodeEntry } from '@/components/ui/CodeEntry';
import { Text } from '@/components/ui/Text';
import { NO_RESPONSE_STATUS, type RequestError } from '@/lib/backend/request-errors';
import { useCodeResend } from '@/lib/endpoints/identity';
import { showToast } from '@/lib/toast';

const RESEND_COOLDOWN_SECONDS = 30;

interface CodeFormProps {
  initialChallengeId: string;
  isSubmitting: boolean;
  onSubmit(answer: CodeAnswer, onError: (error: RequestError) => void): void;
}

/** Collects a one-time code, submits it when complete, and offers a resend after a cooldown. */
export function CodeForm({ initialChallengeId, isSubmitting, onSubmit }: CodeFormProps): ReactNode {
  const codeResend = useCodeResend();
  const [challengeId, setChallengeId] = useState(initialChallengeId);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [cooldownSeconds, setCooldownSeconds] = useState(RESEND_COOLDOWN_SECONDS);

  useEffect(() => {
    if (cooldownSeconds === 0) return;
    const timer = setTimeout(() => setCooldownSeconds(cooldownSeconds - 1), SECOND_MS);
    return () => clearTimeout(timer);
  }, [cooldownSeconds]);

  function showError({ status, message }: RequestError): void {
    setErrorMessage(message);
    if (status !== NO_RESPONSE_STATUS) setCode('');
  }

  function changeCode(digits: string): void {
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) onSubmit({ challengeId, code: digits }, showError);
  }

  async function resendCode(): Promise<void> {
    const challenge = await codeResend.mutate({ body: { challengeId } }, showError);
    if (!challenge) return;
    setChallengeId(challenge.challengeId);
    setErrorMessage(undefined);
    setCooldownSeconds(RESEND_COOLDOWN_SECONDS);
    showToast('good', 'A new code is on its way.');
  }

  return (
    <View className="gap-4">
      <CodeEntry value={code} error={errorMessage} onChange={changeCode} />
      <Button
        label="Continue"
        disabled={code.length < CODE_LENGTH}
        isLoading={isSubmitting}
        onPress={() => onSubmit({ challengeId, code }, showError)}
      />
      {cooldownSeconds > 0 ? (
        <Text isTabular className="py-3 text-center">
          No code yet? Ask again in {cooldownSeconds} s
        </Text>
      ) : (
        <Button
          label="Send a new code"
          shape="compactPill"
          fill="none"
          icon="refresh"
          isLoading={codeResend.isPending}
          onPress={resendCode}
        />
      )}
    </View>
  );
}

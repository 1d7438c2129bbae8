import type { ReactNode } from 'react';

import { DeleteAccountSheet } from '@/components/shared/account/DeleteAccountSheet';
import { OnboardingStep } from '@/components/shared/OnboardingStep';
import { SignOutSheet } from '@/components/shared/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';

import { NewBusinessFields } from './NewBusinessFields';
import { useNewBusinessForm } from './use-new-business-form';

/** The only page of a user who works nowhere, so it also offers sign-out and account deletion. */
export function CreateBusinessPage(): ReactNode {
  const { control, isPending, createBusiness } = useNewBusinessForm();
  const signOutSheet = useDisclosure();
  const deleteSheet = useDisclosure();

  return (
    <OnboardingStep
      title="Create your business"
      subtitle="This is what customers will see. You can change it later."
      backLabel="Sign out"
      onBack={signOutSheet.open}
    >
      <NewBusinessFields control={control} />
      <Button
        label="Create business"
        className="mt-2"
        isLoading={isPending}
        onPress={createBusiness}
      />
      <Text variant="caption" className="text-center">
        Here to join a team? Ask the owner to invite you, and the invitation will appear here.
      </Text>
      <Button
        label="Delete my account"
        shape="compactPill"
        fill="none"
        onPress={deleteSheet.open}
      />
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
      {deleteSheet.isOpen && <DeleteAccountSheet forfeitKobo={0} onClose={deleteSheet.close} />}
    </OnboardingStep>
  );
}

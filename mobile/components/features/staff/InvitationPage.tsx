import type { ReactNode } from 'react';

import { OnboardingStep } from '@/components/shared/OnboardingStep';
import { SignOutSheet } from '@/components/shared/SignOutSheet';
import { PendingInvitations } from '@/components/shared/staff/PendingInvitations';
import { useDisclosure } from '@/hooks/use-disclosure';

export function InvitationPage(): ReactNode {
  const signOutSheet = useDisclosure();
  return (
    <OnboardingStep
      title="You are invited"
      subtitle="Join the team, or decline to create a business of your own."
      backLabel="Sign out"
      onBack={signOutSheet.open}
    >
      <PendingInvitations />
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </OnboardingStep>
  );
}

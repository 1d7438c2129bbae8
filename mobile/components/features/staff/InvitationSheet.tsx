import { formatAddress } from '@rumfa/contract/identity/contact-address';
import { type Invitation, ROLE_NAMES } from '@rumfa/contract/staff/schemas';
import type { ReactNode } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Totals } from '@/components/ui/Totals';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useInvitationResend, useInvitationRevoke } from '@/lib/endpoints/staff';
import { showToast } from '@/lib/toast';

import { describeInvitationStatus, showDeliveryToast } from './invitation-status';

export function InvitationSheet({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose(): void;
}): ReactNode {
  const { businessId } = useWorkplace();
  const invitationResend = useInvitationResend();
  const invitationRevoke = useInvitationRevoke();
  const { tone, message } = describeInvitationStatus(invitation, useServerTime());
  const invitationKey = { businessId, invitationId: invitation.id };

  async function resendInvitation(): Promise<void> {
    const renewedInvitation = await invitationResend.mutate(invitationKey);
    if (renewedInvitation) showDeliveryToast(renewedInvitation);
    onClose();
  }

  async function revokeInvitation(): Promise<void> {
    if (await invitationRevoke.mutate(invitationKey))
      showToast('good', 'The invitation is revoked.');
    onClose();
  }

  const footer = (
    <>
      <MutationButton
        label="Send again"
        isLoading={invitationResend.isPending}
        onPress={resendInvitation}
      />
      <MutationButton
        label="Revoke invitation"
        fill="dangerSoft"
        isLoading={invitationRevoke.isPending}
        onPress={revokeInvitation}
      />
    </>
  );
  return (
    <Sheet title="Invitation" footer={footer} onClose={onClose}>
      <Totals
        lines={[
          { label: 'For', value: formatAddress(invitation.recipient) },
          { label: 'Role', value: ROLE_NAMES[invitation.role] },
          { label: 'Branch', value: invitation.branchName },
        ]}
      />
      <Notice tone={tone} message={message} />
    </Sheet>
  );
}

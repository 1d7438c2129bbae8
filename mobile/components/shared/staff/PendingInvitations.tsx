import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { type ReceivedInvitation, ROLE_NAMES } from '@rumfa/contract/staff/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Thumbnail } from '@/components/shared/media/Thumbnail';
import { MutationButton } from '@/components/shared/MutationButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSwitchBranch } from '@/hooks/use-switch-branch';
import { useAccount } from '@/hooks/use-workplace';
import { useInvitationAccept, useInvitationDecline } from '@/lib/endpoints/staff';
import { showToast } from '@/lib/toast';

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { id: invitationId, businessName, ownerName } = invitation;
  const invitationAccept = useInvitationAccept();
  const invitationDecline = useInvitationDecline();
  const switchBranch = useSwitchBranch();
  const declineSheet = useDisclosure();

  async function acceptInvitation(): Promise<void> {
    const membership = await invitationAccept.mutate({ invitationId });
    if (!membership) return;
    switchBranch(membership.branchId);
    showToast('good', `Welcome to ${businessName}.`);
  }

  return (
    <Card className="border border-edge">
      <View className="flex-row items-center gap-3">
        <Thumbnail uri={invitation.logoUrl} size={52} placeholderIcon="storefront-outline" />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {businessName}
          </Text>
          <Text variant="caption">{ownerName} invites you to join</Text>
        </View>
      </View>
      <Totals
        lines={[
          { label: 'Role', value: ROLE_NAMES[invitation.role] },
          { label: 'Branch', value: invitation.branchName },
          { label: 'Answer by', value: formatLagos(invitation.expiresAt, 'D MMM, HH:mm') },
        ]}
      />
      <View className="flex-row gap-2">
        <MutationButton
          label="Decline"
          accessibleLabel={`Decline ${businessName}`}
          shape="compact"
          fill="grey"
          className="flex-1"
          onPress={declineSheet.open}
        />
        <MutationButton
          label="Join"
          accessibleLabel={`Join ${businessName}`}
          shape="compact"
          className="flex-[2]"
          isLoading={invitationAccept.isPending}
          onPress={acceptInvitation}
        />
      </View>
      {declineSheet.isOpen && (
        <ConfirmSheet
          icon="close-circle-outline"
          title="Decline this invitation?"
          message={`To join ${businessName} later, you will need a new invitation from ${ownerName}.`}
          confirmLabel="Decline invitation"
          isDestructive
          isLoading={invitationDecline.isPending}
          onConfirm={() => invitationDecline.mutate({ invitationId })}
          onClose={declineSheet.close}
        />
      )}
    </Card>
  );
}

/** One card for each invitation that the user has not answered. */
export function PendingInvitations(): ReactNode {
  const { invitations } = useAccount();
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}

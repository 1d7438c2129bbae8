import { formatAddress } from '@rumfa/contract/identity/contact-address';
import { type Invitation, type Member, ROLE_NAMES } from '@rumfa/contract/staff/schemas';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { Row } from '@/components/ui/Row';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useInvitationList, useMemberList } from '@/lib/endpoints/staff';

import { describeInvitationStatus } from './invitation-status';
import { InvitationSheet } from './InvitationSheet';
import { MemberSheet } from './MemberSheet';

function openInvitePage(): void {
  router.push('/staff/invite');
}

const NO_MEMBERS: StatusMessageProps = {
  icon: 'people-outline',
  title: 'It is only you so far',
  message: 'Managers and staff use their own phones and see only their branch.',
  action: { label: 'Invite your team', onPress: openInvitePage },
};

interface InvitationRowsProps {
  invitations: Invitation[];
  onSelect(invitation: Invitation): void;
}

function InvitationRows({ invitations, onSelect }: InvitationRowsProps): ReactNode {
  const now = useServerTime();
  return invitations.map((invitation) => (
    <Row
      key={invitation.id}
      title={formatAddress(invitation.recipient)}
      caption={`${ROLE_NAMES[invitation.role]} · ${invitation.branchName}`}
      leading={<IconDisc icon="paper-plane-outline" tone="neutral" />}
      trailing={<Badge {...describeInvitationStatus(invitation, now)} />}
      onPress={() => onSelect(invitation)}
    />
  ));
}

export function StaffPage(): ReactNode {
  const { businessId } = useWorkplace();
  const membersQuery = useMemberList({ businessId, query: {} });
  const invitationsQuery = useInvitationList({ businessId });
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation | null>(null);

  if (!invitationsQuery.data) {
    return <FallbackPage title="Staff" query={invitationsQuery} />;
  }
  const { invitations } = invitationsQuery.data;
  const header = invitations.length > 0 && (
    <>
      <Text role="heading" variant="section">
        Invitations
      </Text>
      <InvitationRows invitations={invitations} onSelect={setSelectedInvitation} />
      <Text role="heading" variant="section" className="pt-4">
        Team
      </Text>
    </>
  );
  return (
    <StackPage
      title="Staff"
      action={
        <IconButton icon="add" label="Invite someone" fill="brand" onPress={openInvitePage} />
      }
    >
      <PagedList
        query={membersQuery}
        header={header}
        emptyState={NO_MEMBERS}
        renderItem={(member) => (
          <Row
            title={member.name}
            caption={member.branchArchived ? `${member.branchName} (archived)` : member.branchName}
            leading={<InitialsDisc name={member.name} />}
            trailing={
              <Badge
                label={ROLE_NAMES[member.role]}
                tone={member.role === 'manager' ? 'brand' : 'neutral'}
              />
            }
            onPress={() => setSelectedMember(member)}
          />
        )}
      />
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
      {selectedInvitation && (
        <InvitationSheet
          invitation={selectedInvitation}
          onClose={() => setSelectedInvitation(null)}
        />
      )}
    </StackPage>
  );
}

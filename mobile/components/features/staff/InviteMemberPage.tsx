import { addressOf } from '@rumfa/contract/core/contact';
import { formatAddress } from '@rumfa/contract/identity/contact-address';
import { type Assignment, INVITATION_VALIDITY_DAYS } from '@rumfa/contract/staff/schemas';
import { type ReactNode, useState } from 'react';

import { ContactInput } from '@/components/shared/ContactInput';
import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { PageScroll } from '@/components/ui/PageScroll';
import { useContactInput } from '@/hooks/use-contact-input';
import { useRequestId } from '@/hooks/use-request-id';
import { useWorkplace } from '@/hooks/use-workplace';
import { useInvitationCreate } from '@/lib/endpoints/staff';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import { AssignmentFields } from './AssignmentFields';
import { showDeliveryToast } from './invitation-status';

export function InviteMemberPage(): ReactNode {
  const { businessId, branchId } = useWorkplace();
  const requestId = useRequestId();
  const contactInput = useContactInput();
  const invitationCreate = useInvitationCreate();
  const [assignment, setAssignment] = useState<Assignment>({ role: 'staff', branchId });
  const [isSent, setIsSent] = useState(false);

  async function sendInvitation(): Promise<void> {
    const contact = contactInput.parseContact();
    if (!contact) return;
    const invitation = await invitationCreate.mutate(
      { businessId, body: { ...assignment, id: requestId, contact } },
      ({ message }) => contactInput.setError(message),
    );
    if (!invitation) return;
    const isSavedEarlier = warnIfSavedEarlier(
      invitation,
      { ...assignment, recipient: addressOf(contact) },
      `${formatAddress(invitation.recipient)} was already invited.`,
    );
    if (!isSavedEarlier) showDeliveryToast(invitation);
    setIsSent(true);
  }

  return (
    <StackPage
      title="Invite someone"
      footer={
        <MutationButton
          label="Send invitation"
          shape="block"
          isLoading={invitationCreate.isPending}
          onPress={sendInvitation}
        />
      }
    >
      <PageScroll>
        <Card>
          <ContactInput
            state={contactInput}
            autoComplete="off"
            hint={`They have ${INVITATION_VALIDITY_DAYS} days to sign in with this and join.`}
          />
        </Card>
        <Card>
          <AssignmentFields
            value={assignment}
            onChange={(changes) => setAssignment({ ...assignment, ...changes })}
          />
        </Card>
      </PageScroll>
      <UnsavedChangesGuard isDirty={contactInput.text !== ''} isFinished={isSent} />
    </StackPage>
  );
}

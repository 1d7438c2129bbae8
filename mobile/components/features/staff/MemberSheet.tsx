import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { formatAddress, getUserAddress } from '@rumfa/contract/identity/contact-address';
import type { Assignment, Member } from '@rumfa/contract/staff/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CallButton } from '@/components/shared/CallButton';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useWorkplace } from '@/hooks/use-workplace';
import { useMemberRemove, useMemberUpdate } from '@/lib/endpoints/staff';
import { showToast } from '@/lib/toast';

import { AssignmentFields } from './AssignmentFields';

export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }): ReactNode {
  const { businessId } = useWorkplace();
  const memberUpdate = useMemberUpdate();
  const memberRemove = useMemberRemove();
  const removeSheet = useDisclosure();
  const [changes, setChanges] = useState<Partial<Assignment>>({});
  const { role = member.role, branchId = member.branchId } = changes;
  const isDirty = role !== member.role || branchId !== member.branchId;
  const memberKey = { businessId, memberId: member.id };

  async function saveChanges(): Promise<void> {
    if (!(await memberUpdate.mutate({ ...memberKey, body: changes }))) return;
    showToast('good', 'Your changes are saved.');
    onClose();
  }

  async function removeMember(): Promise<void> {
    // Closed before the request, because iOS cannot dismiss two nested modals in one update.
    removeSheet.close();
    if (!(await memberRemove.mutate(memberKey))) return;
    showToast('good', `${member.name} is removed.`);
    onClose();
  }

  const footer = (
    <>
      <MutationButton
        label="Save changes"
        disabled={!isDirty}
        isLoading={memberUpdate.isPending}
        onPress={saveChanges}
      />
      <MutationButton
        label="Remove from team"
        fill="dangerSoft"
        isLoading={memberRemove.isPending}
        onPress={removeSheet.open}
      />
    </>
  );
  return (
    <Sheet title={member.name} footer={footer} onClose={onClose}>
      <View className="flex-row items-center gap-3 pl-1">
        <View className="flex-1">
          <Text variant="strong">{formatAddress(getUserAddress(member))}</Text>
          <Text variant="caption">Joined {formatLagos(member.createdAt, 'D MMMM YYYY')}</Text>
        </View>
        <CallButton name={member.name} phone={member.phone} />
      </View>
      <AssignmentFields
        value={{ role, branchId }}
        onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
      />
      {removeSheet.isOpen && (
        <ConfirmSheet
          icon="person-remove-outline"
          title="Remove from the team?"
          message={`${member.name} will lose access to ${member.branchName} at once. You can invite them again later.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeMember}
          onClose={removeSheet.close}
        />
      )}
    </Sheet>
  );
}

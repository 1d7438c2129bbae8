import { branchFieldsSchema } from '@rumfa/contract/branches/schemas';
import { formatPhone } from '@rumfa/contract/core/contact';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BranchProfileEditor } from '@/components/shared/businesses/BranchProfileEditor';
import { MutationButton } from '@/components/shared/MutationButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { useSwitchBranch } from '@/hooks/use-switch-branch';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchRestore } from '@/lib/endpoints/branches';
import { showToast } from '@/lib/toast';

import { ArchiveBranchButton } from './ArchiveBranchButton';
import { BranchFields } from './BranchFields';

function ArchivedNotice({ branchId }: { branchId: string }): ReactNode {
  const branchRestore = useBranchRestore();

  async function restoreBranch(): Promise<void> {
    const branch = await branchRestore.mutate({ branchId });
    if (branch) showToast('good', `${branch.name} is back on the marketplace.`);
  }

  return (
    <Notice
      icon="archive-outline"
      message="This branch is archived. Customers cannot see it."
      control={
        <MutationButton
          label="Restore"
          shape="compact"
          fill="dark"
          isLoading={branchRestore.isPending}
          onPress={restoreBranch}
        />
      }
    />
  );
}

export function EditBranchPage({ branchId }: { branchId: string }): ReactNode {
  const switchBranch = useSwitchBranch();
  const isSelected = useWorkplace().branchId === branchId;

  function openProfile(): void {
    switchBranch(branchId);
    router.push('/profile');
  }

  return (
    <BranchProfileEditor
      title="Edit branch"
      branchId={branchId}
      schema={branchFieldsSchema}
      selectValues={({ name, phone, location }) => ({ name, phone: formatPhone(phone), location })}
      renderFields={(control, branch) => (
        <>
          {branch.archived && <ArchivedNotice branchId={branchId} />}
          <BranchFields control={control} />
          {!branch.archived && (
            <>
              <LinkRow
                icon="time-outline"
                title="Hours, photos and checklist"
                caption={
                  isSelected ? 'Edit them in your profile' : 'Switch to this branch to edit them'
                }
                onPress={openProfile}
              />
              <ArchiveBranchButton branch={branch} />
            </>
          )}
        </>
      )}
    />
  );
}

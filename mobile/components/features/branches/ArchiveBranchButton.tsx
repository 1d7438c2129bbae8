import type { Branch } from '@rumfa/contract/businesses/schemas';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLeavePage } from '@/hooks/use-leave-page';
import { useBranchArchive } from '@/lib/endpoints/branches';
import { showToast } from '@/lib/toast';

export function ArchiveBranchButton({ branch }: { branch: Branch }): ReactNode {
  const branchArchive = useBranchArchive();
  const sheet = useDisclosure();
  const leavePage = useLeavePage();

  async function archiveBranch(): Promise<void> {
    const archivedBranch = await branchArchive.mutate({ branchId: branch.id });
    sheet.close();
    if (!archivedBranch) return;
    showToast('good', `${branch.name} is archived.`);
    leavePage();
  }

  return (
    <>
      <MutationButton
        label="Archive this branch"
        icon="archive-outline"
        fill="dangerSoft"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          icon="archive-outline"
          title="Archive this branch?"
          message={`${branch.name} will close and leave the marketplace, and its staff will lose access. Its records stay, and you can restore it later.`}
          confirmLabel="Archive branch"
          isDestructive
          isLoading={branchArchive.isPending}
          onConfirm={archiveBranch}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

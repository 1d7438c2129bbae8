import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ContextPill } from '@/components/ui/ContextPill';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSwitchBranch } from '@/hooks/use-switch-branch';
import { useAccount, usePermission, useWorkplace } from '@/hooks/use-workplace';

export function BranchSwitcher(): ReactNode {
  const { workplaces } = useAccount();
  const { branchId, branchName } = useWorkplace();
  const switchBranch = useSwitchBranch();
  const canAddBranch = usePermission('branches');
  const sheet = useDisclosure();
  const options = workplaces.map((workplace) => ({
    value: workplace.branchId,
    label: workplace.branchName,
    caption: workplace.businessName,
  }));

  function openNewBranch(): void {
    sheet.close();
    router.push('/branches/new');
  }

  return (
    <>
      <ContextPill icon="location-outline" label="Branch" value={branchName} onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title="Switch branch"
          options={options}
          value={branchId}
          footer={
            canAddBranch && (
              <Button label="Add a branch" icon="add" fill="grey" onPress={openNewBranch} />
            )
          }
          onSelect={switchBranch}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

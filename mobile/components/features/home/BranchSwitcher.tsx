import type { ReactNode } from 'react';

import { ContextPill } from '@/components/ui/ContextPill';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSwitchBranch } from '@/hooks/use-switch-branch';
import { useAccount, useWorkplace } from '@/hooks/use-workplace';

export function BranchSwitcher(): ReactNode {
  const { workplaces } = useAccount();
  const { branchId, branchName } = useWorkplace();
  const switchBranch = useSwitchBranch();
  const sheet = useDisclosure();
  const options = workplaces.map((workplace) => ({
    value: workplace.branchId,
    label: workplace.branchName,
    caption: workplace.businessName,
  }));

  return (
    <>
      <ContextPill icon="location-outline" label="Branch" value={branchName} onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title="Switch branch"
          options={options}
          value={branchId}
          onSelect={switchBranch}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

import type { Branch } from '@rumfa/contract/businesses/schemas';
import { lagosTime } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePermission } from '@/hooks/use-workplace';
import { useBranchClose } from '@/lib/endpoints/opening';

function describeOpening({ status, closesAt }: Branch): string {
  if (status === 'closed') return 'Not taking orders';
  return closesAt ? `Taking orders until ${lagosTime(closesAt)}` : 'Taking orders day and night';
}

export function OpeningCard({
  branch,
  activeOrderCount,
}: {
  branch: Branch;
  activeOrderCount: number;
}): ReactNode {
  const isOnline = useIsOnline();
  const canOpen = usePermission('opening');
  const branchClose = useBranchClose();
  const closeSheet = useDisclosure();
  const isOpen = branch.status === 'open';

  async function closeBranch(): Promise<void> {
    if (await branchClose.mutate({ branchId: branch.id })) closeSheet.close();
  }

  function toggleBranch(shouldOpen: boolean): void {
    if (shouldOpen) router.push('/readiness');
    else if (activeOrderCount > 0) closeSheet.open();
    else void closeBranch();
  }

  return (
    <>
      <Row
        title={isOpen ? 'Open' : 'Closed'}
        caption={describeOpening(branch)}
        leading={
          <IconDisc
            icon={isOpen ? 'storefront' : 'storefront-outline'}
            tone={isOpen ? 'good' : 'neutral'}
          />
        }
        control={
          canOpen && (
            <Toggle
              label="Open for orders"
              value={isOpen}
              disabled={!isOnline || branchClose.isPending}
              onChange={toggleBranch}
            />
          )
        }
      />
      {closeSheet.isOpen && (
        <ConfirmSheet
          icon="moon-outline"
          title="Close the branch?"
          message={`You still have ${countOf(activeOrderCount, 'active order')} to finish. No new orders will come in.`}
          confirmLabel="Close branch"
          cancelLabel="Stay open"
          isLoading={branchClose.isPending}
          onConfirm={closeBranch}
          onClose={closeSheet.close}
        />
      )}
    </>
  );
}

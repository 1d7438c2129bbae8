import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { ROLE_NAMES } from '@rumfa/contract/staff/schemas';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { showToast } from '@/lib/toast';
import type { WorkplaceContextValue } from '@/lib/workplace-context';

function describeAccessChange(previous: Workplace, current: Workplace | undefined): string {
  if (current?.businessId !== previous.businessId)
    return `You no longer have access to ${previous.businessName}. Ask the owner if this is a mistake.`;
  return `Your role is now ${ROLE_NAMES[current.role]} at ${current.branchName}.`;
}

/** When the owner removes, moves, promotes or demotes the user, says so and closes the pushed pages. */
export function useAccessChange({ account, workplace }: WorkplaceContextValue): void {
  const previousWorkplaceRef = useRef(workplace);

  useEffect(() => {
    const previous = previousWorkplaceRef.current;
    previousWorkplaceRef.current = workplace;
    if (!account || !previous || previous.role === 'owner') return;
    const hasSameAccess = account.workplaces.some(
      ({ branchId, role }) => branchId === previous.branchId && role === previous.role,
    );
    if (hasSameAccess) return;
    showToast('caution', describeAccessChange(previous, workplace));
    if (workplace && router.canDismiss()) router.dismissTo('/');
  }, [account, workplace]);
}

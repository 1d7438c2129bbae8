import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { can, type Permission } from '@rumfa/contract/core/roles';
import { use } from 'react';

import { type Account, WorkplaceContext } from '@/lib/workplace-context';

export function useAccount(): Account {
  const { account } = use(WorkplaceContext);
  if (!account) throw new Error('useAccount requires a signed-in user.');
  return account;
}

/** The selected branch, its business and the user's role there. */
export function useWorkplace(): Workplace {
  const { workplace } = use(WorkplaceContext);
  if (!workplace) throw new Error('useWorkplace requires a route in the (tabs) or (app) group.');
  return workplace;
}

/** The user's workplace at `branchId`, unless that is the selected branch. */
export function useOtherWorkplace(branchId: string | undefined): Workplace | undefined {
  const { workplaces } = useAccount();
  const isSelected = useWorkplace().branchId === branchId;
  return isSelected ? undefined : workplaces.find((workplace) => workplace.branchId === branchId);
}

export function usePermission(permission: Permission): boolean {
  return can(useWorkplace().role, permission);
}

import type { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import type { Workplace } from '@rumfa/contract/businesses/schemas';
import type { AnswerOf } from '@rumfa/contract/core/endpoint';
import { createContext } from 'react';

export type Account = AnswerOf<typeof businessEndpoints.accountDetail>;

export interface WorkplaceContextValue {
  /** Undefined while signed out. */
  account?: Account;
  /** Undefined until the user has a name and a branch. */
  workplace?: Workplace;
}

export const WorkplaceContext = createContext<WorkplaceContextValue>({});

export function selectWorkplace(
  { workplaces, lastBranchId }: Account,
  selectedBranchId: string | null,
): Workplace | undefined {
  return (
    workplaces.find(({ branchId }) => branchId === selectedBranchId) ??
    workplaces.find(({ branchId }) => branchId === lastBranchId) ??
    workplaces[0]
  );
}

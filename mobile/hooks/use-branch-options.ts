import { useAccount, useWorkplace } from './use-workplace';

/** The user's branches in the selected business, as picker options whose `value` is the branch id. */
export function useBranchOptions(): { value: string; label: string }[] {
  const { workplaces } = useAccount();
  const { businessId } = useWorkplace();
  return workplaces
    .filter((workplace) => workplace.businessId === businessId)
    .map(({ branchId, branchName }) => ({ value: branchId, label: branchName }));
}

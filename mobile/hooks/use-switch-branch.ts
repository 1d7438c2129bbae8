import { useBranchVisit } from '@/lib/endpoints/businesses';
import { setBranchId } from '@/lib/store/session-slice';
import { useAppDispatch } from '@/lib/store/store-hooks';

export function useSwitchBranch(): (branchId: string) => void {
  const dispatch = useAppDispatch();
  const branchVisit = useBranchVisit();

  return (branchId) => {
    dispatch(setBranchId(branchId));
    // The server's copy only selects the branch at the next sign-in, so a failure is not reported.
    void branchVisit.mutate({ branchId }, () => undefined);
  };
}

import { type ReactNode, useEffect } from 'react';

import { useNotificationDelivery } from '@/hooks/use-notification-delivery';
import { useWorkplace } from '@/hooks/use-workplace';
import { setBranchId } from '@/lib/store/session-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/store-hooks';

import { BookingPrefetch } from './BookingPrefetch';
import { KeepAwakeWhileOpen } from './KeepAwakeWhileOpen';
import { useOrderPrefetch } from './use-order-prefetch';

/** Without a stored `branchId`, a switch on the user's other device would also move this one. */
function useStoredBranchSelection(): void {
  const dispatch = useAppDispatch();
  const { branchId } = useWorkplace();
  const hasStoredBranch = useAppSelector((state) => state.session.branchId !== null);
  useEffect(() => {
    if (!hasStoredBranch) dispatch(setBranchId(branchId));
  }, [dispatch, hasStoredBranch, branchId]);
}

/** Background work that runs while a branch is selected. It draws nothing. */
export function WorkplaceEffects(): ReactNode {
  useStoredBranchSelection();
  useOrderPrefetch();
  useNotificationDelivery();
  return (
    <>
      <BookingPrefetch />
      <KeepAwakeWhileOpen />
    </>
  );
}

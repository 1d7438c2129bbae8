import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail } from '@/lib/endpoints/businesses';
import { useAppSelector } from '@/lib/store/store-hooks';

function WakeLock(): ReactNode {
  useKeepAwake('open-branch', { suppressDeactivateWarnings: true });
  return null;
}

export function KeepAwakeWhileOpen(): ReactNode {
  const { branchId } = useWorkplace();
  const isEnabled = useAppSelector((state) => state.preferences.keepsScreenAwake);
  const isOpen = useBranchDetail({ branchId }).data?.status === 'open';
  return isEnabled && isOpen && <WakeLock />;
}

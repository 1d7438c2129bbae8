import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditBranchPage } from '@/components/features/branches/EditBranchPage';

export default function BranchRoute(): ReactNode {
  const { branchId } = useLocalSearchParams<{ branchId: string }>();
  return <EditBranchPage branchId={branchId} />;
}

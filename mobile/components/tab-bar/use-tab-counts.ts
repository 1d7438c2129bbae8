import { useWorkplace } from '@/hooks/use-workplace';
import { useDashboard } from '@/lib/endpoints/home';

/** The number of items that await the user, by tab route name. */
export function useTabCounts(): Record<string, number | undefined> {
  const { branchId } = useWorkplace();
  const dashboard = useDashboard({ branchId });
  return { orders: dashboard.data?.orderCounts.new };
}

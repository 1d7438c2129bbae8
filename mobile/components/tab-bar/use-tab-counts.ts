import { useWorkplace } from '@/hooks/use-workplace';
import { useBookingSummary } from '@/lib/endpoints/bookings';
import { useChatSummary } from '@/lib/endpoints/chat';
import { useDashboard } from '@/lib/endpoints/home';

/** The number of items that await the user, by tab route name. */
export function useTabCounts(): Record<string, number | undefined> {
  const { branchId } = useWorkplace();
  return {
    orders: useDashboard({ branchId }).data?.orderCounts.new,
    bookings: useBookingSummary({ branchId }).data?.pendingCount,
    inbox: useChatSummary({ branchId }).data?.unreadCount,
  };
}

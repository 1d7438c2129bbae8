import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { type Href, router, usePathname } from 'expo-router';

import { showToast } from '@/lib/toast';

import { useSwitchBranch } from './use-switch-branch';
import { useWorkplace } from './use-workplace';

/** Returns a function that selects `workplace` if needed, and then opens `href`. */
export function useOpenInBranch(): (workplace: Workplace, href: Href) => void {
  const { branchId } = useWorkplace();
  const pathname = usePathname();
  const switchBranch = useSwitchBranch();

  return (workplace, href) => {
    const isOtherBranch = workplace.branchId !== branchId;
    // Pushed pages hold records of the branch being left. The notification history spans branches.
    const hasStalePages = isOtherBranch && pathname !== '/notifications';
    if ((hasStalePages || href === '/') && router.canDismiss()) router.dismissTo('/');
    if (isOtherBranch) {
      switchBranch(workplace.branchId);
      showToast('good', `Switched to ${workplace.branchName}.`);
    }
    if (href === '/') router.navigate(href);
    else if (href !== pathname) router.push(href);
  };
}

import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { randomUUID } from 'expo-crypto';
import { type Href, router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/lib/toast';

import { useSwitchBranch } from './use-switch-branch';
import { useWorkplace } from './use-workplace';

interface PendingSwitch {
  id: string;
  workplace: Workplace;
  href: Href;
}

/** Returns a function that selects `workplace` if needed, and then opens `href`. */
export function useOpenInBranch(): (workplace: Workplace, href: Href) => void {
  const { branchId } = useWorkplace();
  const pathname = usePathname();
  const { switchId } = useGlobalSearchParams<{ switchId?: string }>();
  const switchBranch = useSwitchBranch();
  const pendingSwitchRef = useRef<PendingSwitch>(null);

  function openPage(workplace: Workplace, href: Href): void {
    if (workplace.branchId !== branchId) {
      switchBranch(workplace.branchId);
      showToast('good', `Switched to ${workplace.branchName}.`);
    }
    if (href === '/' && router.canDismiss()) router.dismissTo(href);
    else if (href === '/') router.navigate(href);
    else if (href !== pathname) router.push(href);
  }

  const completeSwitch = useEffectEvent(() => {
    const pendingSwitch = pendingSwitchRef.current;
    if (!pendingSwitch || pendingSwitch.id !== switchId) return;
    pendingSwitchRef.current = null;
    openPage(pendingSwitch.workplace, pendingSwitch.href);
  });
  useEffect(() => completeSwitch(), [switchId]);

  return (workplace, href) => {
    // Pushed pages hold records of the branch being left. The notification history spans branches.
    const hasStalePages =
      workplace.branchId !== branchId && router.canDismiss() && pathname !== '/notifications';
    if (!hasStalePages) return openPage(workplace, href);
    // An edited form can delay or refuse the dismissal. The id reaches Home only if it happens.
    const id = randomUUID();
    pendingSwitchRef.current = { id, workplace, href };
    router.dismissTo({ pathname: '/', params: { switchId: id } });
  };
}

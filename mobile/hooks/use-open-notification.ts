import { router, usePathname } from 'expo-router';

import { useNotificationMarkRead } from '@/lib/endpoints/notifications';
import { canOpenTarget, getTargetHref } from '@/lib/notification-targets';
import type { NotificationPayload } from '@/lib/ports/notifications';
import { showToast } from '@/lib/toast';

import { useSwitchBranch } from './use-switch-branch';
import { useAccount, useWorkplace } from './use-workplace';

/** Returns a function that marks a notification as read and opens its target in the target's branch. */
export function useOpenNotification(): (notification: NotificationPayload) => void {
  const { workplaces } = useAccount();
  const currentWorkplace = useWorkplace();
  const pathname = usePathname();
  const switchBranch = useSwitchBranch();
  const markRead = useNotificationMarkRead();

  return (notification) => {
    // A failure only leaves the notification unread, so it is not reported.
    void markRead.mutate({ notificationId: notification.id }, () => undefined);
    const workplace = [currentWorkplace, ...workplaces].find((candidate) =>
      canOpenTarget(candidate, notification),
    );
    if (!workplace)
      return showToast('caution', 'That branch is archived, or you no longer have access to this.');

    const href = getTargetHref(notification);
    const isOtherBranch = workplace !== currentWorkplace;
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
